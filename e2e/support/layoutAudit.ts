import type { Locator, Page } from '@playwright/test';

import { getMaxFontScale, MIN_TOUCH_SIZE } from '@/src/theme/metrics';

const MAX_FONT_SIZE = 64;

/**
 * Emulates the system's 200% text size, which react-native-web lacks, with the limits that the
 * app sets through `maxFontSizeMultiplier`. Returns a function that restores the normal size.
 */
export async function enlargeText(page: Page): Promise<() => Promise<void>> {
  const scaleByFontSize = Array.from({ length: MAX_FONT_SIZE }, (_, fontSize) =>
    getMaxFontScale(fontSize),
  );
  await page.evaluate((scales) => {
    const elements = document.querySelectorAll<HTMLElement>(
      'main :is([dir=auto], [dir=auto] span, input:not([type]), textarea):not([aria-hidden], [role=tab] *)',
    );
    const sizes = [...elements].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
    elements.forEach((element, index) => {
      const { fontSize, lineHeight } = sizes[index];
      element.dataset.enlarged = '';
      element.style.fontSize = `${fontSize * scales[fontSize]}px`;
      element.style.lineHeight = `${lineHeight * scales[fontSize]}px`;
    });
  }, scaleByFontSize);

  return () =>
    page.locator('[data-enlarged]').evaluateAll((elements) => {
      for (const element of elements)
        Object.assign(element.style, { fontSize: '', lineHeight: '' });
    });
}

/** Lists controls whose touch target is smaller than `MIN_TOUCH_SIZE`. */
export function findSmallTargets(phone: Locator): Promise<string[]> {
  const controls = phone
    .locator('button, a, input, textarea, [role=radio], [role=checkbox], [role=slider]')
    .filter({ visible: true });
  return controls.evaluateAll(
    (elements: HTMLElement[], minSize) =>
      elements
        .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
        .map((element) => element.ariaLabel ?? element.innerText),
    MIN_TOUCH_SIZE,
  );
}

/** Lists words that are split across lines or that extend past the screen's edge. */
export function findClippedWords(phone: Locator): Promise<string[]> {
  return phone.evaluate((root) => {
    const clippedWords = [];
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    const horizontalLists = [...root.querySelectorAll('div')].filter(
      (element) => getComputedStyle(element).overflowX === 'auto',
    );

    while (walker.nextNode()) {
      const node = walker.currentNode;
      if (horizontalLists.some((list) => list.contains(node))) continue;
      for (const { 0: word, index } of node.textContent.matchAll(/[\p{L}\d]+/gu)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const { left, right } = range.getBoundingClientRect();
        const lineCount = new Set([...range.getClientRects()].map(({ top }) => top)).size;
        if (lineCount > 1 || left < 0 || right > innerWidth) clippedWords.push(word);
      }
    }
    return clippedWords;
  });
}
