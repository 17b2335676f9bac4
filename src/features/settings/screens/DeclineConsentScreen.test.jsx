import { pressButton } from '../../../../test/authFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { DeclineConsentScreen } from './DeclineConsentScreen';

it.each([
  ['Download my data', 'DataExport'],
  ['Delete account', 'DeleteAccount'],
])('navigates from %j to %s', async (label, routeName) => {
  const { navigations } = await renderScreen(DeclineConsentScreen);

  await pressButton(label);

  expect(navigations).toEqual([{ name: routeName }]);
});
