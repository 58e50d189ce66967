import type { Page } from "@playwright/test";

const MIN_TARGET_SIZE_PX = 44;
const CONTROL_ROLES = ["button", "checkbox", "link", "menuitem", "option", "radio", "switch", "tab"];
const CONTROL_SELECTOR = [
  "button",
  "a[href]",
  "input",
  "textarea",
  ...CONTROL_ROLES.map((role) => `[role=${role}]`),
].join();
/** Screens behind the current one stay mounted inside such an element. */
const HIDDEN_SELECTOR = "[aria-hidden=true], [inert]";

/** Returns a description of each control whose width or height is below `MIN_TARGET_SIZE_PX`. */
export function findSmallControls(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (elements, { minSize, hiddenSelector }) =>
      elements
        .filter(
          (element) =>
            element.checkVisibility({ visibilityProperty: true }) && !element.closest(hiddenSelector),
        )
        .flatMap((element) => {
          const rectangle = element.getBoundingClientRect();
          const [width, height] = [Math.round(rectangle.width), Math.round(rectangle.height)];
          const name = element.ariaLabel ?? element.textContent;
          return Math.min(width, height) < minSize ? [`"${name}" is ${width}x${height}`] : [];
        }),
    { minSize: MIN_TARGET_SIZE_PX, hiddenSelector: HIDDEN_SELECTOR },
  );
}

/** Returns the visible text nodes that have a letter or a digit. An icon is a private-use character, so it has none. */
function getVisibleTextNodes(page: Page, ignoredTexts: readonly string[]) {
  return page.evaluateHandle(
    (options) => {
      const textNodes: Text[] = [];
      const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
      while (walker.nextNode()) {
        textNodes.push(walker.currentNode as Text);
      }
      return textNodes.filter(
        ({ data, parentElement }) =>
          /[\p{L}\p{N}]/u.test(data) &&
          !options.ignoredTexts.some((ignoredText) => data.includes(ignoredText)) &&
          parentElement?.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
          !parentElement.closest(`${options.hiddenSelector}, textarea`),
      );
    },
    { hiddenSelector: HIDDEN_SELECTOR, ignoredTexts },
  );
}

/** Returns a description of each text that leaves the viewport's width, or that an ancestor clips. */
export async function findClippedTexts(page: Page, truncatedTexts: readonly string[] = []) {
  const handle = await getVisibleTextNodes(page, truncatedTexts);
  return handle.evaluate((textNodes) =>
    textNodes.flatMap((textNode) => {
      const range = document.createRange();
      range.selectNode(textNode);
      const text = range.getBoundingClientRect();
      // A glyph's box may be taller than its line.
      const verticalTolerance = parseFloat(getComputedStyle(textNode.parentElement!).fontSize) / 3;
      let scrollsX = false;
      let scrollsY = false;
      for (let element = textNode.parentElement; element; element = element.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(element);
        const box = element.getBoundingClientRect();
        scrollsX ||= /auto|scroll/.test(overflowX);
        scrollsY ||= /auto|scroll/.test(overflowY);
        const excessX = Math.max(box.left - text.left, text.right - box.right);
        const excessY = Math.max(box.top - text.top, text.bottom - box.bottom);
        if (!scrollsX && overflowX !== "visible" && excessX > 1) {
          return [`"${textNode.data}" is cut by ${Math.round(excessX)} px horizontally`];
        }
        if (!scrollsY && overflowY !== "visible" && excessY > verticalTolerance) {
          return [`"${textNode.data}" is cut by ${Math.round(excessY)} px vertically`];
        }
      }
      return [];
    }),
  );
}

/** Returns each word that wraps onto a second line, also at a soft hyphen, which Android ignores. */
export async function findBrokenWords(page: Page, truncatedTexts: readonly string[] = []) {
  const handle = await getVisibleTextNodes(page, truncatedTexts);
  return handle.evaluate((textNodes) =>
    textNodes.flatMap((textNode) => {
      const getLetterBottom = (offset: number) => {
        const range = document.createRange();
        range.setStart(textNode, offset);
        range.setEnd(textNode, offset + 1);
        return range.getBoundingClientRect().bottom;
      };
      return [...textNode.data.matchAll(/[\p{L}\u00ad]{2,}/gu)]
        .filter(({ 0: word, index }) => getLetterBottom(index + word.length - 1) > getLetterBottom(index))
        .map(([word]) => word);
    }),
  );
}

/** Returns a description of each control that leaves the viewport's width outside a horizontal scroll view. */
export function findOverflowingControls(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll((elements, hiddenSelector) => {
    const isInHorizontalScrollView = (element: Element | null): boolean =>
      element !== null &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
        isInHorizontalScrollView(element.parentElement));
    return elements
      .filter(
        (element) => !element.closest(hiddenSelector) && !isInHorizontalScrollView(element.parentElement),
      )
      .flatMap((element) => {
        const { left, right } = element.getBoundingClientRect();
        const excess = Math.round(Math.max(-left, right - innerWidth));
        return excess > 1 ? [`"${element.ariaLabel ?? element.textContent}" overflows by ${excess} px`] : [];
      });
  }, HIDDEN_SELECTOR);
}
