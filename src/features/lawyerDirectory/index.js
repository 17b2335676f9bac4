import { LawyerListScreen } from './screens/LawyerListScreen';
import { LawyerProfileScreen } from './screens/LawyerProfileScreen';

export {
  getLawyerQueryKey,
  useLawyerQuery,
  useSlotsQuery,
} from './hooks/useLawyerQueries';

export const lawyerDirectoryScreens = { LawyerProfile: LawyerProfileScreen };
export const lawyerDirectoryTabs = { Lawyers: LawyerListScreen };
