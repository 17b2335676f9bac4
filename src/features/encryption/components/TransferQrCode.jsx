import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Badge, Column, HeroCard, Row, Skeleton } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServerNow } from '../../../hooks/useServerNow';
import { radii, spacing, themes } from '../../../theme';

const QR_CODE_SIZE = 200;
const CARD_HEIGHT = 320;
// Scanners expect dark modules on a light background, whatever the theme.
const QR_COLORS = themes.light.colors;

function ExpiryBadge({ expiresAt }) {
  const { t } = useTranslation('encryption');
  const { formatCountdown } = useFormatters();
  const countdown = formatCountdown(Date.parse(expiresAt) - useServerNow());

  return (
    <Badge
      tabular
      tone="accent"
      icon={Timer}
      label={t('receive.expiresIn', { countdown })}
    />
  );
}

export function TransferQrCode({ transferCode, expiresAt }) {
  const { t } = useTranslation('encryption');

  return (
    <HeroCard>
      <Column align="center">
        <View
          accessible
          role="img"
          aria-label={t('receive.qrCode')}
          style={styles.quietZone}
        >
          <QRCode
            value={transferCode}
            size={QR_CODE_SIZE}
            color={QR_COLORS.text}
            backgroundColor={QR_COLORS.surface}
          />
        </View>
        <Row>
          <ExpiryBadge expiresAt={expiresAt} />
        </Row>
      </Column>
    </HeroCard>
  );
}

export function TransferQrCodeSkeleton() {
  return <Skeleton height={CARD_HEIGHT} radius={radii.card} />;
}

const styles = StyleSheet.create({
  quietZone: {
    marginTop: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.notice,
    backgroundColor: QR_COLORS.surface,
  },
});
