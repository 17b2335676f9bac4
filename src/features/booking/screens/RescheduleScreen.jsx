import { useNavigation } from '@react-navigation/native';
import { isAfter } from 'date-fns/isAfter';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  ConfirmSheet,
  DetailRow,
  Notice,
  QueryBoundary,
  QueryScreen,
  Screen,
  ScreenHeader,
  showToast,
  useSheet,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import {
  isActionPermitted,
  useConsultationQuery,
  useRescheduleConsultation,
} from '../../consultations';
import { useSlotsQuery } from '../../lawyerDirectory';
import { SlotFooter } from '../components/SlotFooter';
import { SlotPicker } from '../components/SlotPicker';
import { SlotPickerSkeleton } from '../components/SlotPickerSkeleton';
import { useSlotSelection } from '../hooks/useSlotSelection';

function RescheduleForm({ consultation }) {
  const { id, lawyerId, start, latestRescheduleStart } = consultation;
  const { t } = useTranslation('booking');
  const navigation = useNavigation();
  const { formatDateTime, formatTurkiyeTime, formatZonedDateTime } =
    useFormatters();
  const sheet = useSheet();
  const isPermitted = isActionPermitted(consultation, 'reschedule');
  const slotsQuery = useSlotsQuery(lawyerId);
  const starts = useMemo(
    () =>
      (slotsQuery.data ?? [])
        .map(slot => slot.start)
        .filter(
          slotStart =>
            isPermitted && !isAfter(slotStart, latestRescheduleStart),
        ),
    [slotsQuery.data, isPermitted, latestRescheduleStart],
  );
  const selection = useSlotSelection(starts);
  const newStart = selection.selectedStart;
  const mutation = useRescheduleConsultation({
    onSettled: sheet.close,
    onError: () => slotsQuery.refetch(),
    onSuccess: () => {
      showToast(t('reschedule.success'));
      navigation.goBack();
    },
  });

  return (
    <Screen
      header={<ScreenHeader title={t('reschedule.title')} />}
      footer={
        starts.length > 0 && (
          <SlotFooter
            title={t('reschedule.newTime')}
            start={newStart}
            onContinue={sheet.open}
          />
        )
      }
      onRefresh={slotsQuery.refetch}
    >
      {isPermitted && (
        <Notice>
          {t('reschedule.notice', { time: formatZonedDateTime(start) })}
        </Notice>
      )}
      <QueryBoundary query={slotsQuery} skeleton={<SlotPickerSkeleton />}>
        {() => (
          <SlotPicker
            selection={selection}
            emptyMessage={
              isPermitted
                ? t('reschedule.emptyMessage')
                : t('reschedule.notPermitted')
            }
            emptyAction={{
              label: t('reschedule.back'),
              onPress: () => navigation.goBack(),
            }}
          />
        )}
      </QueryBoundary>
      <ConfirmSheet
        {...sheet.props}
        title={t('reschedule.confirmTitle')}
        message={t('reschedule.confirmMessage')}
        confirmLabel={t('reschedule.confirm')}
        confirmDisabled={!newStart}
        loading={mutation.isPending}
        onConfirm={() => mutation.mutate({ id, start: newStart })}
      >
        {newStart && (
          <Card>
            <DetailRow
              label={t('reschedule.currentTime')}
              value={formatDateTime(start)}
              note={formatTurkiyeTime(start)}
            />
            <DetailRow
              label={t('reschedule.newTime')}
              value={formatDateTime(newStart)}
              note={formatTurkiyeTime(newStart)}
            />
          </Card>
        )}
      </ConfirmSheet>
    </Screen>
  );
}

/** Lets a client move a confirmed consultation to another slot, keeping its payment. */
export function RescheduleScreen({ route }) {
  const { t } = useTranslation('booking');
  const query = useConsultationQuery(route.params.consultationId);

  return (
    <QueryScreen
      query={query}
      title={t('reschedule.title')}
      skeleton={<SlotPickerSkeleton />}
    >
      {consultation => <RescheduleForm consultation={consultation} />}
    </QueryScreen>
  );
}
