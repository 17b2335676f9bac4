import { useEffect, useEffectEvent, useState } from 'react';

import { usePlatform } from '../../../hooks/usePlatform';

/** Returns the URI of a file with `bytes`, or null until it is written. Unmounting removes the file. */
export function useTemporaryFile({ bytes, mimeType, onError }) {
  const { files } = usePlatform();
  const [uri, setUri] = useState(null);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    const name = `preview.${mimeType.split('/')[1]}`;
    const creation = files.createTemporaryFile({ name, mimeType, bytes }).then(
      file => {
        setUri(file.uri);
        return file;
      },
      error => {
        handleError(error);
        return null;
      },
    );
    return () => {
      creation.then(file => file?.remove());
    };
  }, [files, bytes, mimeType]);

  return uri;
}
