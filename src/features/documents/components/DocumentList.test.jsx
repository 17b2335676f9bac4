import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import {
  CONSULTATION_ID,
  CONSULTATION_PATH,
} from '../../../../test/consultationFixtures';
import { OTHER_KEY, otherKeyring } from '../../../../test/encryptionFixtures';
import {
  createConsultationWithKeys,
  DOCUMENT_BYTES,
  MessagingWrapper,
  mockDocument,
} from '../../../../test/messagingFixtures';
import { mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { pressWhenEnabled } from '../../../../test/messaging/renderThread';
import { DocumentList } from './DocumentList';

function mockDocumentList(results) {
  mockApi
    .onGet(`${CONSULTATION_PATH}/documents`)
    .reply(200, { results, nextCursor: null });
}

function renderList({ documents = [], status } = {}) {
  mockDocumentList(documents);
  return renderScreen(
    <DocumentList consultation={createConsultationWithKeys({ status })} />,
    { wrapper: MessagingWrapper },
  );
}

async function uploadFile(platform) {
  platform.documentPicker.pickDocument.mockResolvedValue({
    name: 'Notice.pdf',
    mimeType: 'application/pdf',
    readBytes: async () => DOCUMENT_BYTES,
  });
  await pressWhenEnabled('Add a document');
  await pressWhenEnabled(/Choose a file/);
  await pressWhenEnabled('Send document');
  await waitFor(() => expect(mockApi.history.put).toHaveLength(1));
}

describe('DocumentList', () => {
  it('shows a document that arrives', async () => {
    const { socket } = await renderList();
    await screen.findByText('No documents');
    const document = await mockDocument({ name: '2024/153 İhtarname.pdf' });
    mockDocumentList([document]);

    await act(() =>
      socket.emit('message.send', {
        consultationId: CONSULTATION_ID,
        sequence: 2,
        document,
      }),
    );

    expect(await screen.findByText('2024-153 İhtarname.pdf')).toBeOnTheScreen();
  });

  it('shows a document for a missing key as locked', async () => {
    await renderList({
      documents: [{ ...(await mockDocument()), recipientKey: OTHER_KEY }],
    });

    expect(await screen.findByText('Locked document')).toBeOnTheScreen();
  });

  it('marks a document from an unknown key', async () => {
    await renderList({
      documents: [await mockDocument({ keyring: otherKeyring })],
    });

    expect(await screen.findByText('Key not verified')).toBeOnTheScreen();
  });

  it('offers no upload after the consultation ends', async () => {
    await renderList({ status: 'completed' });

    await screen.findByText('No documents');
    expect(screen.queryByRole('button', { name: 'Add a document' })).toBeNull();
  });

  it('disables the sources while offline', async () => {
    onlineManager.setOnline(false);
    await renderList();

    await pressWhenEnabled('Add a document');

    expect(
      screen.getByRole('button', { name: /Choose a file/ }),
    ).toBeDisabled();
  });

  it('lists the document after its upload, and leaves no temporary file', async () => {
    const { platform } = await renderList();
    await screen.findByText('No documents');
    mockApi.onPut('/documents').reply(200);
    mockDocumentList([await mockDocument({ name: 'Notice.pdf' })]);

    await uploadFile(platform);

    expect(
      await screen.findByRole('button', { name: /Notice\.pdf/ }),
    ).toBeOnTheScreen();
    expect(platform.files.temporaryFiles.size).toBe(0);
  });

  it('retries a failed upload with the same id', async () => {
    const { platform } = await renderList();
    mockApi
      .onPut('/documents')
      .networkErrorOnce()
      .onPut('/documents')
      .reply(200);
    await uploadFile(platform);

    await pressWhenEnabled('Retry');

    await waitFor(() => expect(screen.queryByText('Notice.pdf')).toBeNull());
    const [firstId, secondId] = mockApi.history.put.map(request =>
      request.data.getAll('id'),
    );
    expect(secondId).toEqual(firstId);
  });

  it('aborts a cancelled upload', async () => {
    const { platform } = await renderList();
    mockApi.onPut('/documents').reply(() => new Promise(() => {}));
    await uploadFile(platform);

    await pressWhenEnabled('Cancel upload');

    expect(mockApi.history.put[0].signal.aborted).toBe(true);
  });
});
