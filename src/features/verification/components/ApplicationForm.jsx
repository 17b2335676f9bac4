import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, UnsavedChangesGuard } from '../../../components';
import {
  PracticeFields,
  practiceSchema,
  ProfilePhotoCard,
  RegistrationFields,
  registrationSchema,
  useProfileForm,
} from '../../profile';
import {
  APPLICATION_STEPS,
  FILE_KINDS,
  findFile,
  getFirstIncompleteStep,
  hasAllFiles,
} from '../utils/applicationProgress';
import { ApplicationStepScreen } from './ApplicationStepScreen';
import { ApplicationSummary } from './ApplicationSummary';
import { DocumentUploadCard } from './DocumentUploadCard';

/** The stepped application. Each step is saved on the server before the next one opens. */
export function ApplicationForm({ profile, files, isSubmitting, onSubmit }) {
  const { t } = useTranslation('verification');
  const [step, setStep] = useState(() =>
    getFirstIncompleteStep(profile, files),
  );
  const [hasEditedFromReview, setHasEditedFromReview] = useState(false);

  function openNextStep() {
    const nextStep = APPLICATION_STEPS[APPLICATION_STEPS.indexOf(step) + 1];
    setStep(hasEditedFromReview ? 'review' : nextStep);
  }

  function editFromReview(editedStep) {
    setHasEditedFromReview(true);
    setStep(editedStep);
  }

  const { form, saveValues, isSaving } = useProfileForm({
    profile,
    schema: step === 'practice' ? practiceSchema : registrationSchema,
    onSaved: openNextStep,
  });
  const saveAction = {
    label: t('application.saveAndContinue'),
    loading: isSaving,
    onPress: form.handleSubmit(saveValues),
  };
  const actions = {
    practice: saveAction,
    registration: saveAction,
    documents: {
      label: t('common:continue'),
      disabled: !hasAllFiles(files),
      onPress: openNextStep,
    },
    review: {
      label: t('application.submit'),
      loading: isSubmitting,
      onPress: onSubmit,
    },
  };

  return (
    <>
      <ApplicationStepScreen
        key={step}
        step={step}
        rejectReason={profile.rejectReason}
        action={actions[step]}
        onStepChange={setStep}
      >
        {step === 'practice' && (
          <>
            <ProfilePhotoCard profile={profile} />
            <PracticeFields control={form.control} />
          </>
        )}
        {step === 'registration' && (
          <RegistrationFields control={form.control} />
        )}
        {step === 'documents' && (
          <>
            {FILE_KINDS.map(kind => (
              <DocumentUploadCard
                key={kind}
                kind={kind}
                file={findFile(files, kind)}
              />
            ))}
            <Notice icon={Lock}>{t('documents.privacy')}</Notice>
          </>
        )}
        {step === 'review' && (
          <ApplicationSummary
            profile={profile}
            files={files}
            onEditStep={editFromReview}
          />
        )}
      </ApplicationStepScreen>
      <UnsavedChangesGuard hasChanges={form.formState.isDirty} />
    </>
  );
}
