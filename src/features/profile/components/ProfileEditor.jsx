import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ConfirmSheet,
  Notice,
  Screen,
  ScreenHeader,
  Section,
  showToast,
  SubmitFooter,
  UnsavedChangesGuard,
  useSheet,
} from '../../../components';
import { useProfileForm } from '../hooks/useProfileForm';
import { needsNewVerification } from '../utils/needsNewVerification';
import { profileSchema } from '../utils/profileSchemas';
import { PracticeFields } from './PracticeFields';
import { ProfilePhotoCard } from './ProfilePhotoCard';
import { RegistrationFields } from './RegistrationFields';

export function ProfileEditor({ profile }) {
  const { t } = useTranslation('profile');
  const confirmSheet = useSheet();
  const { form, saveValues, isSaving } = useProfileForm({
    profile,
    schema: profileSchema,
    onSaved: ({ verification }) =>
      showToast(
        t(verification === 'submitted' ? 'edit.savedForReview' : 'edit.saved'),
      ),
  });
  const { control, handleSubmit, formState } = form;
  const isIdentityChanged = needsNewVerification(
    profile,
    useWatch({ control }),
  );

  function saveIdentityChange(values) {
    confirmSheet.close();
    saveValues(values);
  }

  return (
    <Screen
      header={<ScreenHeader title={t('edit.title')} />}
      footer={
        <SubmitFooter
          label={t('common:save')}
          loading={isSaving}
          disabled={!formState.isDirty}
          onPress={handleSubmit(
            isIdentityChanged ? confirmSheet.open : saveValues,
          )}
        />
      }
    >
      <ProfilePhotoCard profile={profile} />
      {profile.verification === 'verified' && (
        <Notice tone={isIdentityChanged ? 'warning' : 'neutral'}>
          {t('edit.verificationNotice')}
        </Notice>
      )}
      <Section label={t('sections.practice')}>
        <PracticeFields control={control} />
      </Section>
      <Section label={t('sections.registration')}>
        <RegistrationFields control={control} />
      </Section>
      <ConfirmSheet
        {...confirmSheet.props}
        title={t('edit.confirmTitle')}
        message={t('edit.confirmMessage')}
        confirmLabel={t('edit.confirm')}
        onConfirm={handleSubmit(saveIdentityChange)}
      />
      <UnsavedChangesGuard hasChanges={formState.isDirty} />
    </Screen>
  );
}
