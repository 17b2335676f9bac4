import { EncryptionWrapper } from '../encryptionFixtures';
import { CONSULTATION_ID, CONSULTATION_PATH } from '../consultationFixtures';
import { mockApi } from '../mockApi';
import { renderScreen } from '../renderScreen';
import { CLIENT_ID, createUser, LAWYER_ID } from '../userFixtures';
import { CallProvider } from '../../src/features/calls/components/CallProvider';
import { createCallConsultation } from './callFixtures';
import {
  createFakeCallServer,
  createTransportRecorder,
} from './fakeCallServer';

/** Renders `screen` below a `CallProvider` with the fake transport, for the participant with `role`. */
export async function renderCallScreen(
  screen,
  {
    consultation = createCallConsultation(),
    role = 'client',
    params,
    ...options
  } = {},
) {
  const server = createFakeCallServer();
  const { Transport, transports } = createTransportRecorder();
  mockApi.onGet(CONSULTATION_PATH).reply(200, consultation);

  const result = await renderScreen(screen, {
    user: createUser({ role, id: role === 'client' ? CLIENT_ID : LAWYER_ID }),
    socket: server.createSocket(role),
    params: { consultationId: CONSULTATION_ID, ...params },
    wrapper: ({ children }) => (
      <EncryptionWrapper>
        <CallProvider Transport={Transport}>{children}</CallProvider>
      </EncryptionWrapper>
    ),
    ...options,
  });
  return { ...result, server, transports };
}
