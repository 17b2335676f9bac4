import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  IconButton,
  ListCard,
  ListRow,
  Section,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';

/** `onSignOut` receives one device, or null for every other device. */
export function DeviceList({ devices, onSignOut }) {
  const { t } = useTranslation('settings');
  const { formatDay, formatDateTime } = useFormatters();
  const currentDevice = devices.find(device => device.isCurrent);
  const otherDevices = devices.filter(device => !device.isCurrent);
  const getName = device => device.name || t('devices.unnamed');
  const formatSignIn = device =>
    t('devices.signedInAt', { time: formatDateTime(device.createdAt) });

  return (
    <>
      {currentDevice && (
        <Section label={t('devices.current')}>
          <ListCard>
            <ListRow
              icon={Smartphone}
              iconTone="success"
              title={getName(currentDevice)}
              subtitle={formatSignIn(currentDevice)}
            />
          </ListCard>
        </Section>
      )}
      {otherDevices.length === 0 ? (
        <EmptyState
          compact
          icon={ShieldCheck}
          title={t('devices.emptyTitle')}
          message={t('devices.emptyMessage')}
        />
      ) : (
        <Section label={t('devices.others')}>
          <ListCard>
            {otherDevices.map(device => (
              <ListRow
                key={device.id}
                icon={Smartphone}
                title={getName(device)}
                subtitle={`${formatSignIn(device)}\n${t('devices.lastActive', { day: formatDay(device.lastActiveAt) })}`}
                trailing={
                  <IconButton
                    icon={LogOut}
                    label={t('devices.signOutOne', { name: getName(device) })}
                    onPress={() =>
                      onSignOut({ ...device, name: getName(device) })
                    }
                  />
                }
              />
            ))}
          </ListCard>
          <Button
            variant="dangerOutline"
            label={t('devices.signOutAll')}
            onPress={() => onSignOut(null)}
          />
        </Section>
      )}
    </>
  );
}
