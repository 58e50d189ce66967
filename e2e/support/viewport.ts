import type { Page } from "@playwright/test";

const MAX_VIEWPORT_HEIGHT = 4000;
const MAX_RESIZE_COUNT = 4;

/** Waits until the DOM has stopped changing. It gives up on an endless animation, such as a spinner. */
export async function waitUntilIdle(page: Page) {
  await page.evaluate(
    async ({ idleFrameCount, timeoutMs }) => {
      await document.fonts.ready;
      const deadline = performance.now() + timeoutMs;
      let remainingFrameCount = idleFrameCount;
      const observer = new MutationObserver(() => (remainingFrameCount = idleFrameCount));
      observer.observe(document.body, {
        attributes: true,
        characterData: true,
        childList: true,
        subtree: true,
      });
      while (remainingFrameCount > 0 && performance.now() < deadline) {
        await new Promise(requestAnimationFrame);
        const isAnimating = document.getAnimations().some(({ playState }) => playState === "running");
        remainingFrameCount = isAnimating ? idleFrameCount : remainingFrameCount - 1;
      }
      observer.disconnect();
    },
    { idleFrameCount: 15, timeoutMs: 3000 },
  );
}

/** Grows the viewport until nothing scrolls. It takes several steps, since a virtualised list estimates its height. */
export async function expandViewport(page: Page) {
  for (let resizeCount = 0; resizeCount < MAX_RESIZE_COUNT; resizeCount += 1) {
    const { width, height, hiddenHeight } = await page.evaluate(() => {
      const hiddenHeights = [...document.querySelectorAll("#root *, [aria-modal] *")]
        .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
        .filter((element) => !element.closest("[aria-hidden=true], [inert], textarea"))
        .map((element) => element.scrollHeight - element.clientHeight);
      return { width: innerWidth, height: innerHeight, hiddenHeight: Math.max(0, ...hiddenHeights) };
    });
    if (hiddenHeight === 0 || height === MAX_VIEWPORT_HEIGHT) {
      return;
    }
    await page.setViewportSize({ width, height: Math.min(height + hiddenHeight, MAX_VIEWPORT_HEIGHT) });
    await waitUntilIdle(page);
  }
}
