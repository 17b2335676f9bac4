import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test/authFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { LegalDocumentScreen } from './LegalDocumentScreen';

const params = { document: 'privacy' };

it('loads the page in the app’s language and theme', async () => {
  await renderScreen(LegalDocumentScreen, { params, language: 'tr' });

  expect(screen.getByLabelText('Aydınlatma metni')).toHaveProp(
    'url',
    'https://terazi.test/legal/privacy?language=tr&theme=light',
  );
});

it('loads the page again on retry', async () => {
  await renderScreen(LegalDocumentScreen, { params });
  await fireEvent(screen.getByLabelText('Privacy notice'), 'error');

  await pressButton('Retry');

  expect(screen.getByLabelText('Privacy notice')).toBeOnTheScreen();
});
