import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useKeyring } from '../../encryption';
import { decryptThreadMessage } from '../utils/decryptThreadMessage';

/** Returns a function that decrypts the `messages` of `GET /me/export`. A locked message has no `text`. */
export function useExportMessages() {
  const keyring = useKeyring();
  const userId = useCurrentUser().id;

  return async function exportMessages({ messages }) {
    const exportedMessages = [];
    for (const message of messages) {
      const { id, consultationId, senderId, sentAt } = message;
      const { text, document } = await decryptThreadMessage({
        keyring,
        userId,
        consultationId,
        message,
      });
      exportedMessages.push({
        id,
        consultationId,
        senderId,
        sentAt,
        text,
        fileName: document?.name ?? null,
      });
    }
    return exportedMessages;
  };
}
