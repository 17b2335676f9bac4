import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Scale from 'lucide-react-native/icons/scale';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, useSheet } from '../../../components';
import { EmergencySheet } from '../../triage';

function getNoMatchMessageKey({ city, online }) {
  if (city) {
    return 'noMatch.cityMessage';
  }
  return online ? 'noMatch.onlineMessage' : 'noMatch.message';
}

/** Explains an empty lawyer list. A client who finds nobody online is offered the emergency numbers too. */
export function EmptyResults({ filters, onClearFilters, onChooseArea }) {
  const { t } = useTranslation('lawyerDirectory');
  const emergencySheet = useSheet();

  if (!Object.values(filters).some(Boolean)) {
    return (
      <EmptyState
        icon={Scale}
        title={t('emptyArea.title')}
        message={t('emptyArea.message')}
        action={{ label: t('emptyArea.action'), onPress: onChooseArea }}
      />
    );
  }

  return (
    <EmptyState
      icon={SearchX}
      title={t('noMatch.title')}
      message={t(getNoMatchMessageKey(filters))}
      action={{ label: t('noMatch.action'), onPress: onClearFilters }}
    >
      {filters.online && (
        <Button
          variant="ghost"
          size="small"
          icon={LifeBuoy}
          label={t('triage:emergency.title')}
          onPress={emergencySheet.open}
        />
      )}
      <EmergencySheet {...emergencySheet.props} />
    </EmptyState>
  );
}
