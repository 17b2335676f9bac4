import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../../api/errors';
import { Badge, Notice, Row, Spinner } from '../../../components';
import { spacing } from '../../../theme';

/** Precedes the oldest loaded message: the state of loading older ones, or the start of the thread. */
export function ThreadStart({ hasOlderMessages, error, onRetry }) {
  const { t } = useTranslation('messaging');

  if (error) {
    return (
      <Notice
        tone="warning"
        title={t('olderFailed')}
        action={{ label: t('common:retry'), onPress: onRetry }}
        style={styles.start}
      >
        {getErrorMessage(error)}
      </Notice>
    );
  }
  return (
    <Row justify="center" style={styles.start}>
      {hasOlderMessages ? (
        <Spinner />
      ) : (
        <Badge tone="accent" icon={Lock} label={t('encrypted')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  start: { marginVertical: spacing.xs },
});
