import { screen } from '@testing-library/react-native';

import { renderApp } from '@/testing/renderApp';

test('shows Welcome', async () => {
  const app = await renderApp({ route: '/welcome', preferences: { hasCompletedWelcome: false } });

  expect(await screen.findByText('Know which box it’s in')).toBeVisible();
  expect(screen).toHavePathname('/welcome');
  await app.user.press(screen.getByRole('button', { name: 'Sign in' }));
});
