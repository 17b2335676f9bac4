import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUserQuery } from './useCurrentUser';
import { useIsOnline } from './useIsOnline';
import { useUpdateCurrentUser } from './useUpdateCurrentUser';

/** Keeps the language of the user's mail and push text equal to the app's. */
export function useLanguageSync() {
  const { language } = useTranslation().i18n;
  const isOnline = useIsOnline();
  const accountLanguage = useCurrentUserQuery().data?.language;
  // A failure needs no message: the next start or reconnection repeats the request.
  const { mutate } = useUpdateCurrentUser({ meta: { showsOwnError: true } });

  useEffect(() => {
    if (isOnline && accountLanguage && accountLanguage !== language) {
      mutate({ language });
    }
  }, [isOnline, accountLanguage, language, mutate]);
}
