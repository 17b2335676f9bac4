import { useDispatch } from 'react-redux';

import { usePlatform } from '../../../hooks/usePlatform';
import { startSession } from '../../../store/sessionSlice';

/** Returns a function that stores the server's session, which opens the signed-in screens. */
export function useStartSession() {
  const dispatch = useDispatch();
  const { haptics } = usePlatform();

  return async ({ token, user }) => {
    await dispatch(startSession({ token, userId: user.id })).unwrap();
    haptics.notifySuccess();
  };
}
