import {
  EncryptionWrapper,
  OTHER_KEY,
} from '../../../../test/encryptionFixtures';
import {
  createMessage,
  mockDocument,
} from '../../../../test/messagingFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { useExportMessages } from './useExportMessages';

describe('useExportMessages', () => {
  it('exports texts, file names and locked messages', async () => {
    const recordHookResult = jest.fn(() => null);
    const HookConsumer = () => recordHookResult(useExportMessages());
    await renderScreen(HookConsumer, { wrapper: EncryptionWrapper });
    const [exportMessages] = recordHookResult.mock.lastCall;
    const messages = [
      await createMessage({ sequence: 1 }),
      await createMessage({ sequence: 2, document: await mockDocument() }),
      await createMessage({ sequence: 3, recipientKey: OTHER_KEY }),
    ];

    expect(await exportMessages({ messages })).toMatchObject([
      { text: 'Message 1', fileName: null },
      { text: null, fileName: 'Lease.pdf' },
      { text: null, fileName: null },
    ]);
  });
});
