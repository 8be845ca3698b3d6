import type { Page } from '@playwright/test';

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Runs in the page. react-native-web drops `allowFontScaling` and `maxFontSizeMultiplier` before
 * the DOM, so they are read from the React components that rendered each element.
 */
function applyTextScale(scale: number): Animation[] {
  function getMaxScale(element: Element): number {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    if (!fiberKey) return 1;
    let fiber = (Reflect.get(element, fiberKey) as Fiber).return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  function getScaledStyle(element: Element): Keyframe {
    const factor = Math.min(scale, getMaxScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      fontSize: `${parseFloat(fontSize) * factor}px`,
      lineHeight: lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * factor}px`,
    };
  }

  const textElements = [...document.querySelectorAll('body *:not(svg *)')].filter(
    (element) =>
      element.matches('input, textarea') ||
      [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE),
  );
  // Nested text inherits its size, so every style is read before the first is changed.
  const styles = textElements.map(getScaledStyle);
  // A finished animation overrides a style without touching the attributes that React owns.
  return textElements.map((element, index) =>
    element.animate([styles[index] ?? {}], { fill: 'forwards' }),
  );
}

/** Scales the mounted text as a phone's font size setting does, and returns the function that restores it. */
export async function scaleText(page: Page, scale: number) {
  const animations = await page.evaluateHandle(applyTextScale, scale);
  return () => animations.evaluate((list) => list.forEach((animation) => animation.cancel()));
}

/** Returns each text of the current screen that ends in an ellipsis. */
export function findTruncatedTexts(page: Page) {
  return page
    .locator('[dir]:not(input, textarea, [aria-hidden="true"] *)')
    .evaluateAll((elements) =>
      elements
        .filter((element) => getComputedStyle(element).textOverflow === 'ellipsis')
        .filter(
          (element) =>
            element.scrollWidth > element.clientWidth ||
            element.scrollHeight > element.clientHeight + 2,
        )
        .map((element) => element.textContent),
    );
}
