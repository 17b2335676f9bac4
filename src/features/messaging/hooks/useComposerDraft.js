import { useEffect, useState } from 'react';

import { useStorage } from '../../../hooks/useStorage';

/**
 * Like `useState` for the composer's text, which is kept on the device.
 * When the storage fails, the text is still kept in memory.
 */
export function useComposerDraft(consultationId) {
  const storage = useStorage();
  const storageKey = `composerDrafts/${consultationId}`;
  // Undefined until the stored draft is read or the user types.
  const [text, setText] = useState();

  useEffect(() => {
    storage
      .getItem(storageKey)
      .catch(() => null)
      .then(storedText => setText(typedText => typedText ?? storedText ?? ''));
  }, [storage, storageKey]);

  useEffect(() => {
    if (text !== undefined) {
      const write = text
        ? storage.setItem(storageKey, text)
        : storage.removeItem(storageKey);
      write.catch(() => {});
    }
  }, [storage, storageKey, text]);

  return [text ?? '', setText];
}
