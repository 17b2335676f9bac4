import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, Sheet, Spinner } from '../../../components';
import { usePlatform } from '../../../hooks/usePlatform';

function GatewayPage({ url, onLoad }) {
  const { t } = useTranslation('booking');
  const { WebView } = usePlatform();
  const [loadStatus, setLoadStatus] = useState('loading');

  function handleLoad() {
    setLoadStatus('loaded');
    onLoad();
  }

  if (loadStatus === 'failed') {
    return (
      <EmptyState
        icon={CloudAlert}
        title={t('gatewayPage.errorTitle')}
        message={t('gatewayPage.errorMessage')}
        action={{
          label: t('common:retry'),
          onPress: () => setLoadStatus('loading'),
        }}
      />
    );
  }
  return (
    <View style={styles.page}>
      <WebView
        url={url}
        title={t('gatewayPage.label')}
        onLoad={handleLoad}
        onError={() => setLoadStatus('failed')}
      />
      {loadStatus === 'loading' && (
        <Spinner size="large" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

/** The gateway's own page for card entry or 3-D Secure. It closes when the payment no longer has an `actionUrl`. */
export function PaymentActionSheet({
  actionUrl,
  visible,
  onClose,
  onPageLoad,
}) {
  const { t } = useTranslation('booking');

  return (
    <Sheet
      fullHeight
      scroll={false}
      title={t('gatewayPage.title')}
      visible={visible && Boolean(actionUrl)}
      onClose={onClose}
    >
      {actionUrl && <GatewayPage url={actionUrl} onLoad={onPageLoad} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
