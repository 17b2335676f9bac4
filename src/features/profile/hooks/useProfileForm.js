import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { applyFieldErrors, getErrorMessage } from '../../../api/errors';
import { showToast } from '../../../components';
import { useUpdateLawyerProfile } from './useLawyerProfile';

const DEFAULT_LANGUAGES = ['tr'];

function getDefaultValues(profile) {
  const { displayName, city, areas, barAssociation, registryNo, admittedYear } =
    profile;
  const languages =
    profile.languages.length > 0 ? profile.languages : DEFAULT_LANGUAGES;
  return {
    displayName,
    city,
    languages,
    areas,
    barAssociation,
    registryNo,
    admittedYear,
  };
}

/**
 * A form over all fields of `profile` that validates and saves those in `schema`. The other fields keep
 * their input, so `schema` can change from one step of the application to the next.
 */
export function useProfileForm({ profile, schema, onSaved }) {
  const form = useForm({
    defaultValues: getDefaultValues(profile),
    resolver: zodResolver(schema),
  });
  const updateProfile = useUpdateLawyerProfile({
    meta: { showsOwnError: true },
  });

  function saveValues(values) {
    updateProfile.mutate(values, {
      onSuccess: savedProfile => {
        for (const name of Object.keys(values)) {
          form.resetField(name, { defaultValue: savedProfile[name] });
        }
        onSaved(savedProfile);
      },
      onError: error => {
        applyFieldErrors(error, form.setError);
        showToast(getErrorMessage(error), { tone: 'danger' });
      },
    });
  }

  return { form, saveValues, isSaving: updateProfile.isPending };
}
