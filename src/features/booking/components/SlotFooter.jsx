import { useTranslation } from 'react-i18next';

import { Button, Column, Row, Text, useLayoutSize } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';

/** `title` and the chosen time beside Continue, or the reason why Continue is disabled. */
export function SlotFooter({ title, start, loading, onContinue }) {
  const { t } = useTranslation('booking');
  const { formatDateTime, formatTurkiyeTime } = useFormatters();
  const isOnline = useIsOnline();
  const { isStacked } = useLayoutSize();
  const Container = isStacked ? Column : Row;

  function describeSelection() {
    if (!isOnline) {
      return t('offline');
    }
    if (!start) {
      return t('slots.choose');
    }
    return `${formatDateTime(start)} · ${formatTurkiyeTime(start) ?? t('slots.duration')}`;
  }

  return (
    <Container>
      <Column gap="none" flex={isStacked ? undefined : 1}>
        <Text variant="subtitle">{title}</Text>
        <Text aria-live="polite" variant="caption" color="textMuted">
          {describeSelection()}
        </Text>
      </Column>
      <Button
        label={t('common:continue')}
        disabled={!isOnline || !start}
        loading={loading}
        onPress={onContinue}
      />
    </Container>
  );
}
