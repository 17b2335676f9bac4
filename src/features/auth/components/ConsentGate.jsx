import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { ConsentScreen } from '../screens/ConsentScreen';

/** Asks for consent in place of `children` when the legal texts have a new version. */
export function ConsentGate({ children }) {
  return useCurrentUser().consentRequired ? <ConsentScreen /> : children;
}
