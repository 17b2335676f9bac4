import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import FilePen from 'lucide-react-native/icons/file-pen';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  EmptyState,
  Notice,
  Screen,
  ScreenHeader,
  useLayoutSize,
} from '../../../components';
import { ProfileFacts } from '../../profile';
import { hasAllFiles } from '../utils/applicationProgress';

const STATUS_ICONS = {
  submitted: Hourglass,
  rejected: FilePen,
  verified: BadgeCheck,
};

/** The screen of a submitted, rejected or verified application. */
export function ApplicationStatus({ profile, files, onEdit }) {
  const { t } = useTranslation('verification');
  const navigation = useNavigation();
  const { isNarrow } = useLayoutSize();
  const status = profile.verification;
  const availabilityButton = (
    <Button
      label={t('application.setHoursAndFees')}
      onPress={() => navigation.popTo('Tabs', { screen: 'Availability' })}
    />
  );
  const footers = {
    rejected: <Button label={t('application.correct')} onPress={onEdit} />,
    verified: availabilityButton,
    submitted: (
      <>
        {availabilityButton}
        <Button
          variant="ghost"
          label={t('application.edit')}
          onPress={onEdit}
        />
      </>
    ),
  };

  return (
    <Screen
      header={<ScreenHeader title={t('application.title')} />}
      footer={footers[status]}
    >
      <EmptyState
        compact={isNarrow}
        icon={STATUS_ICONS[status]}
        title={t(`status.${status}.title`)}
        message={t(`status.${status}.message`)}
      />
      {status === 'rejected' && (
        <Notice tone="warning" title={t('application.reason')}>
          {profile.rejectReason}
        </Notice>
      )}
      {status === 'submitted' && !hasAllFiles(files) && (
        <Notice
          tone="warning"
          action={{ label: t('documents.add'), onPress: onEdit }}
        >
          {t('documents.expired')}
        </Notice>
      )}
      <Card>
        <ProfileFacts
          divided
          profile={profile}
          fieldNames={[
            'displayName',
            'barAssociation',
            'registryNo',
            'admittedYear',
          ]}
        />
      </Card>
    </Screen>
  );
}
