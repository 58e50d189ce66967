import type { Locator } from "@playwright/test";

const STEP_COUNT = 12;
const FIRST_STEP_DISTANCE = 20;

interface SwipeOptions {
  /** In pixels. The default is 60% of the viewport's width. */
  distance?: number;
  /** False keeps the pointer down, to capture a row in the middle of a swipe. */
  releases?: boolean;
}

/** Drags a real pointer sideways, at the height of `target`. */
export async function swipe(target: Locator, direction: "left" | "right", options: SwipeOptions = {}) {
  const page = target.page();
  // A trial click waits until `target` is in view and has stopped moving.
  await target.click({ trial: true });
  const { y, viewportWidth } = await target.evaluate((element) => {
    const { top, height } = element.getBoundingClientRect();
    return { y: top + height / 2, viewportWidth: window.innerWidth };
  });
  const { distance = viewportWidth * 0.6, releases = true } = options;
  const sign = direction === "right" ? 1 : -1;
  const startX = viewportWidth * (0.5 - sign * 0.25);

  await page.mouse.move(startX, y);
  await page.mouse.down();
  // On a busy machine, small first steps take long enough to count as a long press.
  await page.mouse.move(startX + sign * FIRST_STEP_DISTANCE, y);
  await page.mouse.move(startX + sign * distance, y, { steps: STEP_COUNT });
  if (releases) {
    await page.mouse.up();
  }
}
