import { createFakePlatform } from '../platform';
import { renderScreen } from '../renderScreen';
import { CLIENT_ID } from '../userFixtures';
import { createEncryptedStorage } from '../../src/storage/encryptedStorage';
import { saveIssueDraft } from '../../src/features/triage/api/issueDraftStorage';
import { triageScreens } from '../../src/features/triage/index';

export function createDraft(overrides) {
  return {
    id: 'draft-1',
    text: 'My landlord kept my deposit and gave me 30 days.',
    area: 'tenancy',
    suggestedArea: 'tenancy',
    altAreas: ['enforcement', 'consumer'],
    urgency: 'medium',
    createdAt: '2027-02-01T07:00:00.000Z',
    ...overrides,
  };
}

/** Renders `screen` beside the triage routes, with `drafts` in storage. The first one is the route's draft. */
export async function renderWithDrafts(screen, drafts) {
  const platform = createFakePlatform();
  const storage = createEncryptedStorage({
    secureStore: platform.secureStore,
    userId: CLIENT_ID,
  });
  await Promise.all(drafts.map(draft => saveIssueDraft(storage, draft)));
  return renderScreen(screen, {
    platform,
    storage,
    screens: triageScreens,
    params: { draftId: drafts[0]?.id },
  });
}
