import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  ErrorNotice,
  QueryBoundary,
  QueryScreen,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '../../../components';
import { CONSULTATION_TYPE_ICONS } from '../../../config/icons';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLawyerQuery } from '../../lawyerDirectory';
import { AreaChoice } from '../components/AreaChoice';
import { HoldNotice } from '../components/HoldNotice';
import { SlotFooter } from '../components/SlotFooter';
import { SlotPicker } from '../components/SlotPicker';
import { SlotPickerSkeleton } from '../components/SlotPickerSkeleton';
import { useBookingForm } from '../hooks/useBookingForm';

function BookingForm({ lawyer, initialArea, initialType }) {
  const { t } = useTranslation('booking');
  const navigation = useNavigation();
  const { formatAmount } = useFormatters();
  const form = useBookingForm({ lawyer, initialArea, initialType });
  const isBookable = form.selection.availableDates.length > 0;
  const asksForArea =
    isBookable &&
    lawyer.areas.length > 1 &&
    !lawyer.areas.includes(initialArea);

  const typeControl = (
    <SegmentedControl
      label={t('book.type')}
      value={form.type}
      onChange={form.setType}
      options={form.offeredTypes.map(type => ({
        value: type,
        label: t(`domain:consultationTypes.${type}.name`),
        icon: CONSULTATION_TYPE_ICONS[type],
      }))}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('book.title')}
          below={isBookable && typeControl}
        />
      }
      footer={
        isBookable && (
          <>
            <ErrorNotice error={form.error} />
            <SlotFooter
              title={formatAmount(lawyer.fees[form.type])}
              start={form.selection.selectedStart}
              loading={form.isSubmitting}
              onContinue={form.submit}
            />
          </>
        )
      }
      onRefresh={form.slotsQuery.refetch}
    >
      {form.hold && <HoldNotice hold={form.hold} />}
      {asksForArea && (
        <AreaChoice
          areas={lawyer.areas}
          value={form.area}
          onChange={form.setArea}
        />
      )}
      <QueryBoundary query={form.slotsQuery} skeleton={<SlotPickerSkeleton />}>
        {() => (
          <SlotPicker
            selection={form.selection}
            emptyMessage={t('book.emptyMessage')}
            emptyAction={{
              label: t('book.otherLawyers'),
              onPress: () =>
                navigation.popTo('Tabs', {
                  screen: 'Lawyers',
                  params: { area: form.area },
                }),
            }}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

/** Lets a client choose the type and time of a consultation with one lawyer. */
export function BookSlotScreen({ route }) {
  const { lawyerId, area, type } = route.params;
  const { t } = useTranslation('booking');
  const query = useLawyerQuery(lawyerId);

  return (
    <QueryScreen
      query={query}
      title={t('book.title')}
      skeleton={<SlotPickerSkeleton />}
    >
      {lawyer => (
        <BookingForm
          key={lawyer.id}
          lawyer={lawyer}
          initialArea={area}
          initialType={type}
        />
      )}
    </QueryScreen>
  );
}
