import Check from 'lucide-react-native/icons/check';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import Settings from 'lucide-react-native/icons/settings';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Column,
  EmptyState,
  ErrorState,
  IconTile,
  QueryBoundary,
  Row,
  Text,
} from '../../../components';
import { useIncomingTransfer } from '../hooks/useIncomingTransfer';
import { Introduction } from './Introduction';
import { TransferQrCode, TransferQrCodeSkeleton } from './TransferQrCode';

const STEP_ICONS = { open: Settings, scan: ScanQrCode, confirm: Check };

/** One transfer attempt. `onRestart` must remount it, which generates a new ephemeral key. */
export function IncomingTransfer({ onRestart }) {
  const { t } = useTranslation('encryption');
  const { transferCode, requestQuery, isExpired, error } =
    useIncomingTransfer();

  if (error) {
    return (
      <ErrorState
        title={t('receive.failedTitle')}
        error={error}
        onRetry={onRestart}
      />
    );
  }
  if (isExpired) {
    return (
      <EmptyState
        icon={TimerOff}
        title={t('receive.expiredTitle')}
        message={t('receive.expiredMessage')}
        action={{ label: t('receive.newCode'), onPress: onRestart }}
      />
    );
  }
  return (
    <>
      <Introduction headline={t('receive.headline')} />
      <QueryBoundary
        query={requestQuery}
        skeleton={<TransferQrCodeSkeleton />}
        compact
      >
        {({ expiresAt }) => (
          <TransferQrCode transferCode={transferCode} expiresAt={expiresAt} />
        )}
      </QueryBoundary>
      <Card>
        {Object.entries(STEP_ICONS).map(([step, icon]) => (
          <Row key={step}>
            <IconTile icon={icon} />
            <Column flex={1}>
              <Text variant="label">{t(`receive.steps.${step}`)}</Text>
            </Column>
          </Row>
        ))}
      </Card>
    </>
  );
}
