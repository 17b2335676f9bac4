import { IssueDraftsScreen } from './screens/IssueDraftsScreen';
import { IssueEditScreen } from './screens/IssueEditScreen';
import { IssueResultScreen } from './screens/IssueResultScreen';

export { AreaSheet } from './components/AreaSheet';
export { EmergencySheet } from './components/EmergencySheet';
export { NewIssueForm } from './components/NewIssueForm';
export { RecentDrafts } from './components/RecentDrafts';
export { useIssueDrafts } from './hooks/useIssueDrafts';

export const triageScreens = {
  IssueResult: IssueResultScreen,
  IssueEdit: IssueEditScreen,
  IssueDrafts: IssueDraftsScreen,
};
