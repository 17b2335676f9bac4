import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import {
  createConsultation,
  mockConsultationLists,
} from '../../../../test/consultationFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { triageScreens } from '../../triage';
import { HomeScreen } from './HomeScreen';

const ISSUE = "My landlord wants me out and won't return my deposit";

function renderHome({ consultations = [] } = {}) {
  mockConsultationLists({ accepted: consultations });
  return renderScreen(HomeScreen, { screens: triageScreens });
}

async function classifyText(text) {
  await fireEvent.changeText(screen.getByPlaceholderText(/^Write it/), text);
  await userEvent.press(screen.getByRole('button', { name: 'Classify' }));
  await screen.findByText('Urgency');
}

it('acceptance 3: classifies offline and shows the not-advice notice', async () => {
  onlineManager.setOnline(false);
  await renderHome();

  await classifyText(ISSUE);

  expect(screen.getByRole('heading', { name: 'Tenancy' })).toBeOnTheScreen();
  expect(screen.getByText('This is not legal advice.')).toBeOnTheScreen();
});

it('acceptance 4: shows "Could not decide" and the area picker', async () => {
  await renderHome();

  await classifyText('hello hello hello hello');

  expect(screen.getByText('Could not decide')).toBeOnTheScreen();
  expect(
    screen.getByRole('heading', { name: 'Choose an area' }),
  ).toBeOnTheScreen();
});

it('moves a classified issue from the field to the saved issues', async () => {
  await renderHome();
  await classifyText(ISSUE);

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText(ISSUE)).toBeOnTheScreen();
  expect(screen.getByPlaceholderText(/^Write it/)).toHaveDisplayValue('');
});

it('opens the lawyers of an area without a description', async () => {
  const { navigations } = await renderHome();

  await userEvent.press(screen.getByRole('button', { name: 'Family' }));

  expect(navigations).toEqual([
    { name: 'Lawyers', params: { area: 'family', online: false } },
  ]);
});

it('opens the emergency numbers', async () => {
  await renderHome();

  await userEvent.press(
    screen.getByRole('button', { name: 'Emergency numbers' }),
  );

  expect(await screen.findByText('112 · Emergency')).toBeOnTheScreen();
});

it('shows the next consultation', async () => {
  await renderHome({ consultations: [createConsultation()] });

  expect(await screen.findByText(/with Av\./)).toBeOnTheScreen();
});
