import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Icon } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import { DocumentLink } from './DocumentLink';
import { UnverifiedBadge } from './UnverifiedBadge';

export function DocumentCard({ document, isUnverified }) {
  const { t } = useTranslation('documents');
  const { formatDay } = useFormatters();
  const isOwn = document.ownerId === useCurrentUser().id;

  return (
    <Card style={styles.card}>
      <DocumentLink
        document={document}
        details={[
          t(isOwn ? 'list.sent' : 'list.received'),
          formatDay(document.uploadedAt),
        ]}
        trailing={<Icon icon={ChevronRight} color="textMuted" />}
        style={styles.link}
      />
      {isUnverified && <UnverifiedBadge style={styles.badge} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.none, padding: spacing.none },
  link: { padding: spacing.lg },
  badge: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
});
