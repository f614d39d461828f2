import { expect, type Locator, type Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

export interface Pointer {
  down(at: Point): Promise<void>;
  moveTo(to: Point): Promise<void>;
  up(): Promise<void>;
}

const STEPS = 8;

export function mouseOn(page: Page): Pointer {
  return {
    async down({ x, y }) {
      await page.mouse.move(x, y);
      await page.mouse.down();
    },
    moveTo: ({ x, y }) => page.mouse.move(x, y, { steps: STEPS }),
    up: () => page.mouse.up(),
  };
}

/** Real touches, which Chromium may take for a scroll as it would on a phone. */
export async function fingerOn(page: Page): Promise<Pointer> {
  const devtools = await page.context().newCDPSession(page);
  let at = { x: 0, y: 0 };
  const touch = async (type: 'touchStart' | 'touchMove' | 'touchEnd', ...touchPoints: Point[]) => {
    await devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  };
  return {
    down: (point) => touch('touchStart', (at = point)),
    async moveTo(to) {
      for (let step = 1; step <= STEPS; step++) {
        const part = step / STEPS;
        await touch('touchMove', {
          x: at.x + (to.x - at.x) * part,
          y: at.y + (to.y - at.y) * part,
        });
      }
      at = to;
    },
    up: () => touch('touchEnd'),
  };
}

/** The point across the middle of an element, `down` of the way from its top. */
export async function pointIn(element: Locator, down = 0.5): Promise<Point> {
  await expect(element).toBeVisible();
  const { x, y, width, height } = (await element.boundingBox())!;
  return { x: x + width / 2, y: y + height * down };
}

/** Holds a slot until it lifts. */
export async function longPress(pointer: Pointer, slot: Locator): Promise<void> {
  await slot.getByTestId('grip').hover();
  await pointer.down(await pointIn(slot));
  await expect(slot.page().getByTestId('lifted-slot')).toBeVisible();
}
