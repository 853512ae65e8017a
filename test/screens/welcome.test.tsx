import { screen } from '@testing-library/react-native';

import { openTab, restartApp, startAsGuest } from '@/test/support/phoneApp';

test('a guest returns to the Jobs tab after a restart', async () => {
  await startAsGuest();
  await restartApp();
  expect(await screen.findByText('No jobs yet')).toBeOnTheScreen();
});

test.each(['Estimates', 'Tools', 'Costs', 'Settings'])('the %s tab opens', async (name) => {
  await startAsGuest();
  await openTab(name);
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});
