import { useMutation } from '@tanstack/react-query';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { CodedError } from '../../../api/errors';
import { SwitchRow } from '../../../components';
import { usePlatform } from '../../../hooks/usePlatform';
import {
  selectPreferences,
  setAppLockEnabled,
} from '../../../store/preferencesSlice';

export function AppLockRow() {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const { appLock } = usePlatform();
  const { appLockEnabled } = useSelector(selectPreferences);
  const change = useMutation({
    mutationFn: async isEnabled => {
      const isAvailable = await appLock.isAvailable();
      if (isEnabled && !isAvailable) {
        throw new CodedError(
          'passcode_not_set',
          'The device has no passcode or biometrics',
        );
      }
      if (
        !isAvailable ||
        (await appLock.authenticate(t('appLock.changePrompt')))
      ) {
        dispatch(setAppLockEnabled(isEnabled));
      }
    },
  });

  return (
    <SwitchRow
      icon={ScanFace}
      title={t('appLock.title')}
      subtitle={t('appLock.subtitle')}
      value={appLockEnabled}
      disabled={change.isPending}
      onValueChange={isEnabled => change.mutate(isEnabled)}
    />
  );
}
