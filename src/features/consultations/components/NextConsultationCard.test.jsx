import { screen, userEvent } from '@testing-library/react-native';

import {
  CONSULTATION_ID,
  createConsultation,
  mockConsultationLists,
} from '../../../../test/consultationFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { NextConsultationCard } from './NextConsultationCard';

it('opens the earliest accepted consultation', async () => {
  mockConsultationLists({
    accepted: [createConsultation(), createConsultation({ id: 'later' })],
  });
  const { navigations } = await renderScreen(<NextConsultationCard />);

  await userEvent.press(
    await screen.findByText('Video call with Av. Elif Karaca'),
  );

  expect(navigations).toEqual([
    { name: 'ConsultationDetail', params: { consultationId: CONSULTATION_ID } },
  ]);
});
