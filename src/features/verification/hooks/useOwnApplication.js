import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useLawyerProfileMutation } from '../../profile';
import {
  fetchOwnVerificationFiles,
  submitApplication,
  uploadVerificationFile,
} from '../api/applicationApi';

const OWN_FILES_QUERY_KEY = ['ownVerificationFiles'];

export function useOwnVerificationFilesQuery() {
  return useQuery({
    queryKey: OWN_FILES_QUERY_KEY,
    queryFn: fetchOwnVerificationFiles,
  });
}

export function useUploadVerificationFile(kind) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: photo => uploadVerificationFile(kind, photo),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: OWN_FILES_QUERY_KEY }),
    meta: { showsOwnError: true },
  });
}

export function useSubmitApplication() {
  return useLawyerProfileMutation(submitApplication);
}
