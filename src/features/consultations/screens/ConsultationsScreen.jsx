import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader, SegmentedControl } from '../../../components';
import { NotificationsButton } from '../../notifications';
import { ConsultationList } from '../components/ConsultationList';
import { useConsultationsQuery } from '../hooks/useConsultationsQuery';

const GROUPS = ['upcoming', 'active', 'past'];

/** The user's consultations by group. Until the user picks a group, a running consultation is shown first. */
export function ConsultationsScreen() {
  const { t } = useTranslation('consultations');
  const activeCount =
    useConsultationsQuery({ group: 'active' }).data?.length ?? 0;
  const [selectedGroup, setSelectedGroup] = useState(null);
  const group = selectedGroup ?? (activeCount > 0 ? 'active' : 'upcoming');
  const options = GROUPS.map(value => ({
    value,
    label: t(`groups.${value}`),
    badgeCount: value === 'active' && group !== 'active' ? activeCount : 0,
  }));

  return (
    <Screen
      scroll={false}
      padded={false}
      header={
        <ScreenHeader
          large
          title={t('title')}
          trailing={<NotificationsButton />}
          below={
            <SegmentedControl
              label={t('title')}
              options={options}
              value={group}
              onChange={setSelectedGroup}
            />
          }
        />
      }
    >
      <ConsultationList key={group} group={group} />
    </Screen>
  );
}
