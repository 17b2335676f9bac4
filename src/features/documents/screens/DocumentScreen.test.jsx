import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { EncryptionWrapper } from '../../../../test/encryptionFixtures';
import {
  DOCUMENT_BYTES,
  mockDocument,
} from '../../../../test/messagingFixtures';
import { mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { getErrorMessage } from '../../../api/errors';
import { DocumentScreen } from './DocumentScreen';

function renderDocument(document) {
  return renderScreen(DocumentScreen, {
    params: { document: { ...document, name: 'Lease' } },
    wrapper: EncryptionWrapper,
  });
}

const findOpenElsewhereButton = () =>
  screen.findByRole('button', { name: 'Open in another app' });

describe('DocumentScreen', () => {
  it('shows a PDF from a decrypted temporary file', async () => {
    const { platform } = await renderDocument(await mockDocument());

    const { uri } = (await screen.findByTestId('pdf-view')).props;

    expect([...platform.files.temporaryFiles.get(uri)]).toEqual([
      ...DOCUMENT_BYTES,
    ]);
  });

  it('removes the temporary file of an image when it closes', async () => {
    const { platform, unmount } = await renderDocument(
      await mockDocument({ mimeType: 'image/jpeg' }),
    );
    await screen.findByLabelText('Lease');

    await unmount();

    await waitFor(() => expect(platform.files.temporaryFiles.size).toBe(0));
  });

  it('opens another type through the share sheet', async () => {
    const mimeType = 'application/msword';
    const { platform } = await renderDocument(await mockDocument({ mimeType }));

    await fireEvent.press(await findOpenElsewhereButton());

    await waitFor(() =>
      expect(platform.files.shareFile).toHaveBeenCalledWith(
        expect.objectContaining({ name: 'Lease', mimeType }),
      ),
    );
  });

  it('offers the share sheet for a PDF that cannot be displayed', async () => {
    await renderDocument(await mockDocument());

    await fireEvent(await screen.findByTestId('pdf-view'), 'error');

    expect(await findOpenElsewhereButton()).toBeOnTheScreen();
  });

  it('rejects altered content', async () => {
    const document = await mockDocument();
    mockApi.onGet(`/documents/${document.id}`).reply(200, new ArrayBuffer(64));

    await renderDocument(document);

    expect(
      await screen.findByText(getErrorMessage({ code: 'decryption_failed' })),
    ).toBeOnTheScreen();
  });
});
