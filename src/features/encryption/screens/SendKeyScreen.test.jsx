import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test/authFixtures';
import { CLIENT_KEY, clientKeyring } from '../../../../test/encryptionFixtures';
import { createErrorBody, mockApi } from '../../../../test/mockApi';
import { generateKeyPair } from '../../../crypto/keyPair';
import { decryptTransfer } from '../../../crypto/transferCipher';
import { listPostedBodies } from '../../../../test/encryption/mockKeyServer';
import {
  expectText,
  renderBackupScreen,
} from '../../../../test/encryption/renderGate';
import { formatTransferCode } from '../utils/transferCode';

const ephemeralKeyPair = generateKeyPair();
const TRANSFER_CODE = formatTransferCode(ephemeralKeyPair);
const TRANSFER_PATH = `/me/key-transfers/${ephemeralKeyPair.id}`;
const APPROVAL_PATH = `${TRANSFER_PATH}/approve`;

function fireScannerEvent(eventName, ...values) {
  return fireEvent(
    screen.getByTestId('qr-scanner', { includeHiddenElements: true }),
    eventName,
    ...values,
  );
}

beforeEach(async () => {
  mockApi.onGet(TRANSFER_PATH).reply(200, { deviceName: 'Pixel 9' });
  mockApi.onPost(APPROVAL_PATH).reply(204);
  await renderBackupScreen();
  await pressButton('Transfer to a new phone');
});

it('names the new device and sends nothing before the confirmation', async () => {
  await fireScannerEvent('scan', TRANSFER_CODE);

  await expectText('Pixel 9');
  expect(listPostedBodies(APPROVAL_PATH)).toEqual([]);
});

it('sends the key encrypted for the scanned public key', async () => {
  await fireScannerEvent('scan', TRANSFER_CODE);

  await pressButton('Send key');

  await expectText('Key sent');
  const transfer = {
    ...listPostedBodies(APPROVAL_PATH)[0],
    senderKey: CLIENT_KEY,
  };
  expect(
    await decryptTransfer({
      transfer,
      ephemeralKeyPair,
      publicKeys: [CLIENT_KEY],
    }),
  ).toEqual(clientKeyring.keyPairs);
});

it('ignores a code that is scanned during the confirmation', async () => {
  await fireScannerEvent('scan', TRANSFER_CODE);
  await expectText('Pixel 9');

  await fireScannerEvent('scan', formatTransferCode(generateKeyPair()));
  await pressButton('Send key');

  await expectText('Key sent');
  expect(listPostedBodies(APPROVAL_PATH)).toHaveLength(1);
});

it('sends nothing when the user cancels', async () => {
  await fireScannerEvent('scan', TRANSFER_CODE);

  await pressButton('Cancel');

  await expectText('No backup yet');
  expect(listPostedBodies(APPROVAL_PATH)).toEqual([]);
});

it('refuses another kind of QR code', async () => {
  await fireScannerEvent('scan', 'WIFI:S:Office;;');

  await expectText('That is not a Terazi transfer code.');
});

it("refuses another account's code", async () => {
  mockApi
    .onGet(TRANSFER_PATH)
    .reply(404, createErrorBody('key_transfer_not_found'));

  await fireScannerEvent('scan', TRANSFER_CODE);

  await expectText(/belongs to another account/);
});

it('offers the system settings when the camera is denied', async () => {
  await fireScannerEvent('permissionDenied');

  expect(
    screen.getByRole('button', { name: 'Open Settings' }),
  ).toBeOnTheScreen();
});
