import { getErrorMessage } from '../api/errors';
import { Notice } from './Notice';

/** The cause of a failed mutation. It renders nothing while `error` is null. */
export function ErrorNotice({ error, ...noticeProps }) {
  if (!error) {
    return null;
  }
  return (
    <Notice tone="danger" {...noticeProps}>
      {getErrorMessage(error)}
    </Notice>
  );
}
