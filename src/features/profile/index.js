import { ProfileEditScreen } from './screens/ProfileEditScreen';

export { uploadPhoto } from './api/uploadPhoto';
export { PhotoSourceSheet } from './components/PhotoSourceSheet';
export { PracticeFields } from './components/PracticeFields';
export { ProfileFacts } from './components/ProfileFacts';
export { ProfilePhotoCard } from './components/ProfilePhotoCard';
export { RegistrationFields } from './components/RegistrationFields';
export {
  useLawyerProfileMutation,
  useLawyerProfileQuery,
  useUpdateLawyerProfile,
} from './hooks/useLawyerProfile';
export { useProfileChoicesQuery } from './hooks/useProfileChoicesQuery';
export { useProfileForm } from './hooks/useProfileForm';
export { createFeeSchema } from './utils/feeSchema';
export { hasAnyFee } from './utils/hasAnyFee';
export { practiceSchema, registrationSchema } from './utils/profileSchemas';

export const profileScreens = { ProfileEdit: ProfileEditScreen };
