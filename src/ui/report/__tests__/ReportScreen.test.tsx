import { screen, waitFor } from 'expo-router/testing-library';

import { buildGrant } from '@/testing/createTestRepositories';
import {
  buildArea,
  buildContainer,
  buildItem,
  buildPhoto,
  buildUnit,
} from '@/testing/recordBuilders';
import { renderApp } from '@/testing/renderApp';
import { pressButton, pressControl } from '@/testing/screenActions';

const unit = buildUnit({ name: '../Unit 214' });
const area = buildArea(unit.id);
const container = buildContainer(area.id);
const glass = buildItem(container.id, {
  name: 'Glass',
  quantity: 6,
  valueCents: 250,
  tags: ['fragile'],
});
const photo = buildPhoto(glass.id);
const records = [
  ...[unit, area, container, glass, photo],
  buildItem(container.id, { name: 'Kettle', valueCents: 3000 }),
  buildItem(unit.id, { name: 'Sofa', valueCents: 20_000 }),
];

function openReport(options = {}) {
  return renderApp({ route: `/unit/${unit.id}/report`, records, ...options });
}

async function openReportWithLargeThumbnail() {
  const app = await openReport({ photoFiles: { [photo.id]: btoa('jpeg') } });
  await app.photoStore.writePhoto(photo.id, 'thumbnail', new Uint8Array(12_000_000));
  return app;
}

async function shareReport({ services }) {
  await pressButton('Share PDF');
  await waitFor(() => expect(services.shareSheet.shareFile).toHaveBeenCalledTimes(1));
  const [{ html }, path] = services.printer.writePdf.mock.calls[0];
  return { html, path };
}

test('shows the totals of the unit, an area and its container', async () => {
  await openReport();

  expect(await screen.findByText('$245.00')).toBeOnTheScreen();
  expect(screen.getAllByText('$45.00')).toHaveLength(2);
});

test('shows the total of each tag', async () => {
  await openReport();

  await pressControl('radio', 'By tag');

  expect(await screen.findByText('$15.00')).toBeOnTheScreen();
});

test('shares the report under a safe, dated file name', async () => {
  const { path } = await shareReport(await openReport());

  expect(path).toMatch(/^temporary\/report-Unit-214-\d{4}-\d\d-\d\d\.pdf$/);
});

test('limits the report to the chosen tag', async () => {
  const app = await openReport();

  await pressControl('radio', 'fragile');
  const { html } = await shareReport(app);

  expect(html).toContain('Glass');
  expect(html).not.toMatch(/Kettle|Sofa/);
});

test('embeds thumbnails', async () => {
  const { html } = await shareReport(await openReport({ photoFiles: { [photo.id]: 'anBlZw==' } }));

  expect(html).toContain('src="data:image/jpeg;base64,anBlZw=="');
});

test('reduces thumbnails that would make the document too large', async () => {
  const app = await openReportWithLargeThumbnail();
  const { fileStore, imageCompressor } = app.services;
  await fileStore.writeFile('cache/reduced.jpg', Buffer.from('small'));
  jest
    .spyOn(imageCompressor, 'compressImage')
    .mockResolvedValue(fileStore.getUri('cache/reduced.jpg'));

  const { html } = await shareReport(app);

  expect(html).toContain(`src="data:image/jpeg;base64,${btoa('small')}"`);
});

test('refuses a document that is too large to render', async () => {
  const { services } = await openReportWithLargeThumbnail();

  await pressButton('Share PDF');

  await screen.findByText(/This report is too large for one PDF/);
  expect(services.printer.writePdf).not.toHaveBeenCalled();
});

test('says when a photo is not on this phone', async () => {
  await openReport();

  expect(await screen.findByText(/1 photo is left out/)).toBeOnTheScreen();
});

test('shows a viewer the totals without a way to export them', async () => {
  await openReport({ grants: [buildGrant(unit.id)] });

  await screen.findByText('$245.00');
  expect(screen.queryByRole('button', { name: /Print|Share PDF/ })).toBeNull();
});
