import { screen, waitFor } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import { pressButton } from '../../../../test/authFixtures';
import {
  clientKeyring,
  otherKeyring,
} from '../../../../test/encryptionFixtures';
import { createErrorBody, mockApi } from '../../../../test/mockApi';
import { encryptTransfer } from '../../../crypto/transferCipher';
import { listPostedBodies } from '../../../../test/encryption/mockKeyServer';
import {
  expectText,
  renderNewDevice,
  UNLOCKED_TEXT,
} from '../../../../test/encryption/renderGate';
import { parseTransferCode } from '../utils/transferCode';

jest.mock('react-native-qrcode-svg', () => jest.fn(() => null));

const TRANSFER_PATH = /^\/me\/key-transfers\/.+/;

async function readEphemeralKey() {
  await screen.findByLabelText('Transfer QR code');
  return parseTransferCode(QRCode.mock.lastCall[0].value);
}

async function showTransferCode() {
  const transfer = {
    expiresAt: new Date(Date.now() + 300_000).toISOString(),
    senderKey: null,
  };
  mockApi.onPost('/me/key-transfers').reply(201, transfer);
  mockApi.onGet(TRANSFER_PATH).reply(200, transfer);
  await renderNewDevice();
  await pressButton('Use your old phone');
  return readEphemeralKey();
}

async function approveTransfer(keyring, ephemeralKey) {
  const fields = await encryptTransfer({ keyring, ephemeralKey });
  mockApi
    .onGet(TRANSFER_PATH)
    .reply(200, { ...fields, senderKey: keyring.currentKey });
}

it('opens the app once the old device has approved', async () => {
  await approveTransfer(clientKeyring, await showTransferCode());

  await expectText(UNLOCKED_TEXT);
});

it('does not send the ephemeral public key to the server', async () => {
  const { id } = await showTransferCode();

  expect(listPostedBodies('/me/key-transfers')).toEqual([{ id }]);
});

it("refuses a key that is not the account's", async () => {
  await approveTransfer(otherKeyring, await showTransferCode());

  await expectText('The transfer did not finish');
});

it('offers a code with a new ephemeral key after expiry', async () => {
  const expiredKey = await showTransferCode();
  mockApi
    .onGet(TRANSFER_PATH)
    .reply(({ url }) =>
      url.endsWith(expiredKey.id)
        ? [404, createErrorBody('key_transfer_not_found')]
        : [200, { senderKey: null }],
    );

  await pressButton('Show a new code');

  expect((await readEphemeralKey()).publicKey).not.toBe(expiredKey.publicKey);
});

it('deletes the transfer when the user leaves', async () => {
  const { id } = await showTransferCode();

  await pressButton('Back');

  await waitFor(() =>
    expect(mockApi.history.delete).toMatchObject([
      { url: `/me/key-transfers/${id}` },
    ]),
  );
});
