import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import {
  QueryBoundary,
  Screen,
  ScreenHeader,
  SegmentedControl,
  SkeletonList,
  SubmitFooter,
} from '../../../components';
import { useLawyerProfileQuery } from '../../profile';
import { DaysOff } from '../components/DaysOff';
import { FeeFields } from '../components/FeeFields';
import { WeeklyHours } from '../components/WeeklyHours';
import { useAvailabilityQuery } from '../hooks/useAvailability';
import { useFeesForm } from '../hooks/useFeesForm';

export function AvailabilityScreen({ navigation, route }) {
  const { t } = useTranslation('availability');
  const availabilityQuery = useAvailabilityQuery();
  const profileQuery = useLawyerProfileQuery();
  // The form state is held here, so that unsaved fees survive a change of section.
  const { control, isDirty, isSaving, saveFees } = useFeesForm(
    profileQuery.data,
  );
  const sections = {
    hours: {
      query: availabilityQuery,
      renderContent: availability => (
        <WeeklyHours savedAvailability={availability} />
      ),
    },
    daysOff: {
      query: availabilityQuery,
      renderContent: availability => (
        <DaysOff savedAvailability={availability} />
      ),
    },
    fees: {
      query: profileQuery,
      renderContent: () => <FeeFields control={control} />,
    },
  };
  const scrollRef = useRef(null);
  const sectionName = route.params?.section ?? 'hours';
  const { query, renderContent } = sections[sectionName];

  function openSection(section) {
    navigation.setParams({ section });
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          large
          title={t('title')}
          below={
            <SegmentedControl
              label={t('title')}
              options={Object.keys(sections).map(value => ({
                value,
                label: t(`${value}.title`),
              }))}
              value={sectionName}
              onChange={openSection}
            />
          }
        />
      }
      footer={
        sectionName === 'fees' &&
        isDirty && (
          <SubmitFooter
            label={t('fees.save')}
            loading={isSaving}
            onPress={saveFees}
          />
        )
      }
      plainFooter
      scrollRef={scrollRef}
      onRefresh={query.refetch}
    >
      <QueryBoundary query={query} skeleton={<SkeletonList leading="none" />}>
        {renderContent}
      </QueryBoundary>
    </Screen>
  );
}
