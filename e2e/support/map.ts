import { expect, type Locator, type Page } from '@playwright/test';

import type { Point } from '@/core/layout/floor';

import { getButton, getTextbox } from './controls';

export function getMapAreas(page: Page) {
  return page.getByRole('radiogroup', { name: 'Map' }).getByRole('radio');
}

export function getMapArea(page: Page, name: string) {
  return getMapAreas(page).and(page.getByLabel(new RegExp(`^${name},`)));
}

/**
 * Waits until the area is stationary and uncovered. While the sheet still covers it, `click` would
 * scroll the map's clipped container, which no user can do.
 */
export async function tapMapArea(page: Page, name: string) {
  const area = getMapArea(page, name);
  const isTappable = () =>
    area.evaluate(async (element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      await new Promise((resolve) => setTimeout(resolve, 250));
      const current = element.getBoundingClientRect();
      const hitElement = document.elementFromPoint(x + width / 2, y + height / 2);
      return current.x === x && current.y === y && element.contains(hitElement);
    });
  await expect.poll(isTappable).toBe(true);
  const { x, y, width, height } = (await area.boundingBox())!;
  await page.mouse.click(x + width / 2, y + height / 2);
}

/** Waits for the element to stop moving, then returns its rectangle. */
export async function measureElement(locator: Locator) {
  await locator.hover({ trial: true });
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x, y, width, height, center: { x: x + width / 2, y: y + height / 2 } };
}

/** Leaves the pointer pressed at the end of the drag. */
export async function startDrag(page: Page, start: Point, offset: Point, steps = 12) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + offset.x, start.y + offset.y, { steps });
}

export async function dragAndDrop(page: Page, start: Point, offset: Point) {
  await startDrag(page, start, offset);
  await page.mouse.up();
}

/** Moves two fingers apart, from 60 to 240 points. */
export async function pinchOpen(page: Page, { x, y }: Point) {
  const session = await page.context().newCDPSession(page);
  for (let radius = 30; radius <= 120; radius += 6) {
    await session.send('Input.dispatchTouchEvent', {
      type: radius === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { id: 0, x: x - radius, y },
        { id: 1, x: x + radius, y },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Fills the text fields named by the keys of `values`, then presses the button. */
export async function submitForm(page: Page, values: Record<string, string>, buttonName = 'Save') {
  for (const [label, text] of Object.entries(values)) await getTextbox(page, label).fill(text);
  await getButton(page, buttonName).click();
}
