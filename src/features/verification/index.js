import { ApplicationReviewScreen } from './screens/ApplicationReviewScreen';
import { ApplicationScreen } from './screens/ApplicationScreen';
import { DecisionsScreen } from './screens/DecisionsScreen';
import { QueueScreen } from './screens/QueueScreen';
import { VerificationFileScreen } from './screens/VerificationFileScreen';

export const verificationScreens = { Application: ApplicationScreen };
export const verifierScreens = {
  ApplicationReview: ApplicationReviewScreen,
  VerificationFile: VerificationFileScreen,
};
export const verificationTabs = {
  Queue: QueueScreen,
  Decisions: DecisionsScreen,
};
