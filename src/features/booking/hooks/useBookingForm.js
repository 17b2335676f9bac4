import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { isEqual } from 'date-fns/isEqual';
import { useMemo, useState } from 'react';

import { CONSULTATION_TYPES } from '../../../config/consultationTypes';
import {
  useConsultationRows,
  useCreateConsultation,
} from '../../consultations';
import { getLawyerQueryKey, useSlotsQuery } from '../../lawyerDirectory';
import { listSelectableStarts } from '../utils/slotGroups';
import { useSlotSelection } from './useSlotSelection';

/** Like `useState`, but the value is the first of `options` while the chosen one is not among them. */
function useOption(options, initialOption) {
  const [option, setOption] = useState(initialOption);
  return [options.includes(option) ? option : options[0], setOption];
}

/** Holds the type, area and time of a booking with `lawyer`. `submit` holds the slot and opens the fee screen. */
export function useBookingForm({ lawyer, initialArea, initialType }) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const offeredTypes = CONSULTATION_TYPES.filter(
    type => lawyer.fees[type] !== null,
  );
  const [type, setType] = useOption(offeredTypes, initialType);
  const [area, setArea] = useOption(lawyer.areas, initialArea);

  const slotsQuery = useSlotsQuery(lawyer.id);
  const hold = useConsultationRows({ group: 'upcoming' })?.find(
    ({ status }) => status === 'payment_pending',
  );
  const holdWithLawyer = hold?.lawyerId === lawyer.id ? hold : undefined;
  const slots = offeredTypes.length > 0 ? slotsQuery.data : undefined;
  const starts = useMemo(
    () => (slots ? listSelectableStarts(slots, holdWithLawyer) : []),
    [slots, holdWithLawyer],
  );
  const selection = useSlotSelection(starts);

  const openPayment = ({ id }) =>
    navigation.navigate('Payment', { consultationId: id });
  const mutation = useCreateConsultation({
    meta: { showsOwnError: true },
    onSuccess: openPayment,
    onError: () => {
      slotsQuery.refetch();
      queryClient.invalidateQueries({
        queryKey: getLawyerQueryKey(lawyer.id),
        exact: true,
      });
    },
  });

  function submit() {
    const start = selection.selectedStart;
    const isAlreadyHeld =
      holdWithLawyer?.type === type &&
      holdWithLawyer.area === area &&
      isEqual(holdWithLawyer.start, start);
    if (isAlreadyHeld) {
      openPayment(holdWithLawyer);
    } else {
      mutation.mutate({
        lawyerId: lawyer.id,
        area,
        type,
        mode: 'scheduled',
        start,
        feeKurus: lawyer.fees[type],
      });
    }
  }

  // An error no longer applies once another time is selected.
  const hasNewSelection =
    selection.selectedStart !== null &&
    selection.selectedStart !== mutation.variables?.start;

  return {
    offeredTypes,
    type,
    setType,
    area,
    setArea,
    hold,
    slotsQuery,
    selection,
    submit,
    isSubmitting: mutation.isPending,
    error: hasNewSelection ? null : mutation.error,
  };
}
