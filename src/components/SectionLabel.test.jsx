import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../test/renderScreen';
import { SectionLabel } from './SectionLabel';

it.each([
  ['tr', 'Gelen istekler', 'GELEN İSTEKLER'],
  ['en', 'Incoming', 'INCOMING'],
])(
  'upper-cases by the rules of language=%s',
  async (language, label, expectedText) => {
    await renderScreen(<SectionLabel>{label}</SectionLabel>, { language });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
