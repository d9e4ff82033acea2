import { screen, waitFor } from 'expo-router/testing-library';

import { buildGrant } from '@/testing/createTestRepositories';
import { renderApp } from '@/testing/renderApp';
import { buildSampleInventory } from '@/testing/sampleInventory';
import { pressButton, pressControl } from '@/testing/screenActions';

const { records, unit, camping, furniture, campingBox } = buildSampleInventory();

describe('label sheets', () => {
  const route = `/labels?recordIds=${camping.id}`;

  async function printLabels({ services }) {
    await pressButton('Print');
    await waitFor(() => expect(services.printer.printHtml).toHaveBeenCalledTimes(1));
    return services.printer.printHtml.mock.calls[0][0];
  }

  test('prints the containers of one area', async () => {
    const { html } = await printLabels(await renderApp({ route, records }));

    expect(html.match(/>[A-Z]-\d+</g)).toEqual(['>B-2<', '>B-14<']);
  });

  test('prints on the paper of the chosen sheet', async () => {
    const app = await renderApp({ route, records });

    await pressButton(/Avery 5160/);
    await pressControl('radio', /Avery L7163/);

    expect((await printLabels(app)).pageSize).toEqual({ widthPt: 595, heightPt: 842 });
  });

  test('starts after the used labels', async () => {
    const app = await renderApp({ route, records });

    await pressButton('Increase used labels');

    const { html } = await printLabels(app);
    expect(html.match(/translate\(.*?\)/g)).toEqual(['translate(211.5 36)', 'translate(409.5 36)']);
  });

  test('applies the printer offset', async () => {
    const app = await renderApp({ route, records });

    await pressButton(/Printer offset/);
    await pressButton('Decrease shift down');
    await pressButton('Done');

    await screen.findByText('0.5 mm up');
    expect((await printLabels(app)).html).toContain('translate(13.5 34.58');
  });

  test('reports a PDF that could not be written and shares nothing', async () => {
    const { services } = await renderApp({ route, records });
    services.fileStore.setCapacity(0);

    await pressButton('Share PDF');

    await screen.findByText(/The pages couldn’t be prepared/);
    expect(services.shareSheet.shareFile).not.toHaveBeenCalled();
  });

  test('offers to add containers to an area that has none', async () => {
    await renderApp({ route: `/labels?recordIds=${furniture.id}`, records });

    await pressButton('Add many containers');

    expect(screen).toHavePathname('/container/bulk');
  });
});

describe('QR card', () => {
  const route = `/container/${campingBox.id}`;

  test('turns the QR label off and keeps its token', async () => {
    const app = await renderApp({ route, records });

    await pressControl('switch', 'QR label');

    await waitFor(() => expect(screen.queryByLabelText('QR code for B-14')).toBeNull());
    expect(app.store.getInventory().getRecord(campingBox.id)).toEqual({
      ...campingBox,
      qrEnabled: false,
    });
  });

  test('opens the label of its container for printing', async () => {
    await renderApp({ route, records });

    await pressButton('Print');

    expect(await screen.findByText('1 label on 1 page')).toBeOnTheScreen();
  });

  test('shows a viewer the code without its controls', async () => {
    await renderApp({ route, records, grants: [buildGrant(unit.id)] });

    await screen.findByLabelText('QR code for B-14');
    expect(screen.queryByRole('switch')).toBeNull();
    expect(screen.queryByRole('button', { name: /Print|Share/ })).toBeNull();
  });
});

test('a viewer who opens the label sheet by link cannot print', async () => {
  await renderApp({
    route: `/labels?recordIds=${unit.id}`,
    records,
    grants: [buildGrant(unit.id)],
  });

  expect(await screen.findByText('View only')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Print|Share/ })).toBeNull();
});
