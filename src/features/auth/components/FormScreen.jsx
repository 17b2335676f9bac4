import { StyleSheet } from 'react-native';

import {
  Column,
  Headline,
  Screen,
  ScreenHeader,
  SubmitFooter,
  Text,
  UnsavedChangesGuard,
} from '../../../components';
import { spacing } from '../../../theme';

/** The screen of a `useApiForm` form: an introduction, the fields, and a pinned submit button. */
export function FormScreen({
  form,
  title,
  onBack,
  headerBelow,
  headline,
  description,
  submitButton,
  confirmsDiscard = false,
  scrollRef,
  children,
}) {
  return (
    <Screen
      header={
        <ScreenHeader title={title} onBack={onBack} below={headerBelow} />
      }
      offlineBanner={false}
      scrollRef={scrollRef}
      contentStyle={styles.content}
      footer={
        <SubmitFooter
          error={form.error}
          loading={form.isSubmitting}
          onPress={form.submit}
          {...submitButton}
        />
      }
    >
      <Column gap="sm">
        {headline && <Headline>{headline}</Headline>}
        <Text color="textMuted">{description}</Text>
      </Column>
      {children}
      {confirmsDiscard && (
        <UnsavedChangesGuard
          hasChanges={form.formState.isDirty && !form.isSubmitting}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
