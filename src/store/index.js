import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { preferencesListener, preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';

/** Creates the Redux store. Thunks receive `platform` as their extra argument. */
export function createAppStore(platform) {
  return configureStore({
    reducer: combineSlices(sessionSlice, preferencesSlice),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ thunk: { extraArgument: platform } }).prepend(
        preferencesListener.middleware,
      ),
  });
}
