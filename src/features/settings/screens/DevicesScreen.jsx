import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ConfirmSheet,
  QueryBoundary,
  Screen,
  ScreenHeader,
  ShowMoreButton,
  showToast,
  SkeletonList,
  Text,
  useSheet,
} from '../../../components';
import { DeviceList } from '../components/DeviceList';
import { useDevicesQuery, useSignOutDevices } from '../hooks/useDevices';

export function DevicesScreen() {
  const { t } = useTranslation('settings');
  const query = useDevicesQuery();
  const signOut = useSignOutDevices();
  const sheet = useSheet();
  const [selectedDevice, setSelectedDevice] = useState(null);

  function openConfirmation(device) {
    signOut.reset();
    setSelectedDevice(device);
    sheet.open();
  }

  function confirmSignOut() {
    signOut.mutate(selectedDevice, {
      onSuccess: () => {
        sheet.close();
        showToast(t('devices.success'));
      },
    });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('devices.title')} />}
      onRefresh={query.refetch}
    >
      <Text color="textMuted">{t('devices.description')}</Text>
      <QueryBoundary
        query={query}
        skeleton={<SkeletonList count={2} leading="tile" />}
      >
        {devices => (
          <DeviceList devices={devices} onSignOut={openConfirmation} />
        )}
      </QueryBoundary>
      <ShowMoreButton query={query} />
      <ConfirmSheet
        {...sheet.props}
        title={
          selectedDevice
            ? t('devices.signOutOne', { name: selectedDevice.name })
            : t('devices.signOutAll')
        }
        message={t('devices.consequence')}
        confirmLabel={t('devices.confirm')}
        destructive
        loading={signOut.isPending}
        error={signOut.error}
        onConfirm={confirmSignOut}
      />
    </Screen>
  );
}
