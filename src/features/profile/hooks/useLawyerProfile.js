import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  deleteProfilePhoto,
  fetchLawyerProfile,
  updateLawyerProfile,
  uploadProfilePhoto,
} from '../api/profileApi';

const LAWYER_PROFILE_QUERY_KEY = ['lawyerProfile'];

/** The signed-in lawyer's own profile. */
export function useLawyerProfileQuery() {
  return useQuery({
    queryKey: LAWYER_PROFILE_QUERY_KEY,
    queryFn: fetchLawyerProfile,
  });
}

/** A mutation whose `mutationFn` resolves with the new profile, which replaces the cached one. */
export function useLawyerProfileMutation(mutationFn, options) {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn,
    scope: { id: 'lawyerProfile' },
    onSuccess: async profile => {
      await queryClient.cancelQueries({ queryKey: LAWYER_PROFILE_QUERY_KEY });
      queryClient.setQueryData(LAWYER_PROFILE_QUERY_KEY, profile);
    },
    ...options,
  });
}

export function useUpdateLawyerProfile(options) {
  return useLawyerProfileMutation(updateLawyerProfile, options);
}

export function useUploadProfilePhoto() {
  return useLawyerProfileMutation(uploadProfilePhoto, {
    meta: { showsOwnError: true },
  });
}

export function useDeleteProfilePhoto() {
  return useLawyerProfileMutation(deleteProfilePhoto);
}
