import { screen, within } from 'expo-router/testing-library';

import { buildItem, buildPhoto, buildUnit } from '@/testing/recordBuilders';
import { renderApp } from '@/testing/renderApp';

const unit = buildUnit();

test('meters the usage against the limits of each plan', async () => {
  const item = buildItem(unit.id);

  await renderApp({
    route: '/plans',
    records: [unit, item, buildPhoto(item.id, { bytes: 3_000_000 })],
  });

  const meters = within(await screen.findByLabelText('Plus')).getAllByRole('progressbar');
  expect(meters.map((meter) => meter.props['aria-valuetext'])).toEqual([
    '1 of 5',
    '1 of 250',
    '3 of 250 MB',
  ]);
});

test('names the limit that led to the screen', async () => {
  await renderApp({ route: '/plans?limit=unitCount', records: [unit] });

  expect(await screen.findByText('The Free plan is limited to 1 unit.')).toBeVisible();
});

test('says that nothing is deleted after a downgrade', async () => {
  await renderApp({ route: '/plans', records: [unit, buildUnit()] });

  expect(await screen.findByText(/Nothing is deleted/)).toBeVisible();
});

test('history leads a Free user to the plans', async () => {
  const { user } = await renderApp({ route: '/history' });

  await user.press(await screen.findByRole('button', { name: 'See plans' }));

  expect(screen).toHavePathname('/plans');
});
