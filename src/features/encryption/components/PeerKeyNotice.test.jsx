import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test/authFixtures';
import {
  CLIENT_KEY,
  EncryptionWrapper,
  LAWYER_KEY,
  OTHER_KEY,
  pinPeerKey,
} from '../../../../test/encryptionFixtures';
import { createFakeSecureStore } from '../../../../test/platform/secureStore';
import { renderScreen } from '../../../../test/renderScreen';
import { CLIENT_ID, LAWYER_ID } from '../../../../test/userFixtures';
import { Text } from '../../../components';
import { computeSafetyNumber } from '../../../crypto/safetyNumber';
import { createEncryptedStorage } from '../../../storage/encryptedStorage';
import { usePeerKey } from '../hooks/usePeerKey';
import { expectText } from '../../../../test/encryption/renderGate';
import { PeerKeyNotice } from './PeerKeyNotice';

const ROWS = {
  fromOldKey: { senderKey: OTHER_KEY, recipientKey: CLIENT_KEY },
  fromNewKey: { senderKey: LAWYER_KEY, recipientKey: CLIENT_KEY },
  toNewKey: { senderKey: CLIENT_KEY, recipientKey: LAWYER_KEY },
};

function Thread({ consultation }) {
  const { status, isUnverified } = usePeerKey(consultation);
  const unverifiedNames = Object.keys(ROWS).filter(name =>
    isUnverified(ROWS[name]),
  );
  return (
    <>
      <Text>status={status}</Text>
      <Text>unverified=[{unverifiedNames.join()}]</Text>
      <PeerKeyNotice consultation={consultation} peerName="Av. Elif Karaca" />
    </>
  );
}

/** OTHER_KEY is pinned, and the lawyer's current key is `key`. */
async function renderThread(key) {
  const storage = createEncryptedStorage({
    secureStore: createFakeSecureStore(),
    userId: CLIENT_ID,
  });
  await pinPeerKey(storage, LAWYER_ID, OTHER_KEY);
  await renderScreen(
    <Thread consultation={{ lawyer: { id: LAWYER_ID, key } }} />,
    { storage, wrapper: EncryptionWrapper },
  );
}

it('shows nothing for the pinned key', async () => {
  await renderThread(OTHER_KEY);

  await expectText('status=trusted');
  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});

it('marks only the rows of a changed key as unverified', async () => {
  await renderThread(LAWYER_KEY);

  await expectText('unverified=[fromNewKey,toNewKey]');
});

it('shows the safety number of the changed key', async () => {
  await renderThread(LAWYER_KEY);

  await pressButton('Review');

  expect(screen.getByTestId('safety-number')).toHaveTextContent(
    computeSafetyNumber(CLIENT_KEY.publicKey, LAWYER_KEY.publicKey).join(''),
  );
});

it('trusts the changed key and its rows after acceptance', async () => {
  await renderThread(LAWYER_KEY);
  await pressButton('Review');

  await pressButton('Accept new key');

  await expectText('status=trusted');
  await expectText('unverified=[]');
});

it('says when the peer has no key', async () => {
  await renderThread(null);

  await expectText(/Av. Elif Karaca has not set up encryption/);
});
