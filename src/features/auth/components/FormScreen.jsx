import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Column,
  ErrorNotice,
  Headline,
  Screen,
  ScreenHeader,
  Text,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { spacing } from '../../../theme';

/**
 * The screen of a `useApiForm` form: an introduction, the fields, and a pinned
 * submit button with the form's error above it.
 */
export function FormScreen({
  form,
  title,
  onBack,
  headerBelow,
  headline,
  description,
  submitButton,
  children,
}) {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();

  return (
    <Screen
      header={
        <ScreenHeader title={title} onBack={onBack} below={headerBelow} />
      }
      offlineBanner={false}
      contentStyle={styles.content}
      footer={
        <>
          <ErrorNotice error={form.error} />
          {!isOnline && (
            <Text variant="caption" color="textMuted" align="center">
              {t('offline.action')}
            </Text>
          )}
          <Button
            {...submitButton}
            disabled={!isOnline || submitButton.disabled}
            loading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <Column gap="sm">
        {headline && <Headline>{headline}</Headline>}
        <Text color="textMuted">{description}</Text>
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
