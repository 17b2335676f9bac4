import { useTranslation } from 'react-i18next';

import { Column, Row, Switch, Text } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePlatform } from '../../../hooks/usePlatform';
import { useUpdateLawyerProfile } from '../../profile';

export function OnlineToggle({ profile }) {
  const { t } = useTranslation('dashboard');
  const { haptics } = usePlatform();
  const isDeviceOnline = useIsOnline();
  const updateProfile = useUpdateLawyerProfile();
  const { online } = updateProfile.isPending
    ? updateProfile.variables
    : profile;
  const status = online && isDeviceOnline ? 'on' : 'off';

  function setOnline(isOn) {
    haptics.notifySelection();
    updateProfile.mutate({ online: isOn });
  }

  return (
    <Row>
      <Column gap="none" flex={1}>
        <Text variant="title">{t(`status.${status}.title`)}</Text>
        <Text variant="caption" color="textMuted">
          {t(
            isDeviceOnline
              ? `status.${status}.description`
              : 'common:offline.action',
          )}
        </Text>
      </Column>
      <Switch
        label={t('status.toggle')}
        value={online}
        disabled={!isDeviceOnline}
        onValueChange={setOnline}
      />
    </Row>
  );
}
