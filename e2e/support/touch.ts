import type { Locator } from '@playwright/test';

const STEP_COUNT = 12;
const STEP_DURATION_MS = 16;

/** A release in motion starts a fling, and Chromium discards a tap that interrupts a fling. */
const RELEASE_DELAY_MS = 150;

interface TouchMove {
  deltaX?: number;
  deltaY?: number;
  /** How long the finger rests before it moves. */
  holdMs?: number;
}

/** Presses the centre of `target`, moves and releases, through Chromium's own touch input. */
export async function moveTouch(
  target: Locator,
  { deltaX = 0, deltaY = 0, holdMs = 0 }: TouchMove,
): Promise<void> {
  const page = target.page();
  // Also waits until the element has stopped moving.
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  if (!box) {
    throw new Error(`${target.toString()} has no bounding box`);
  }
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };

  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [start],
  });
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= STEP_COUNT; step++) {
    const point = {
      x: start.x + (deltaX * step) / STEP_COUNT,
      y: start.y + (deltaY * step) / STEP_COUNT,
    };
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [point],
    });
    await page.waitForTimeout(STEP_DURATION_MS);
  }
  await page.waitForTimeout(RELEASE_DELAY_MS);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}
