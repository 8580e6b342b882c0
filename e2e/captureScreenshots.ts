import path from 'node:path';
import { OUTPUT_DIRECTORY } from '../dev/paths';
import { findAccessibilityViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { loadScreenStates, waitForTransitions } from './support/screenStates';

const VARIANTS = [
  {
    name: '390-light',
    colorScheme: 'light',
    viewport: { width: 390, height: 844 },
  },
  {
    name: '390-dark',
    colorScheme: 'dark',
    viewport: { width: 390, height: 844 },
  },
  {
    name: '360-dark',
    colorScheme: 'dark',
    viewport: { width: 360, height: 640 },
  },
  {
    name: '360-light',
    colorScheme: 'light',
    viewport: { width: 360, height: 640 },
  },
] as const;

/** Runs in the page. Like a phone's text size setting, it scales text and leaves boxes unchanged. */
function scaleText(scale: number): void {
  const elements = [
    ...document.querySelectorAll<HTMLElement>('[dir], input, textarea'),
  ];
  const sizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of sizes) {
    if (!getComputedStyle(element).fontFamily.includes('ionicons')) {
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }
}

for (const state of loadScreenStates()) {
  test(state.name, async ({ app, page, server }) => {
    async function captureVariant(variantName: string): Promise<void> {
      await waitForTransitions(page);
      await page.screenshot({
        path: path.join(
          OUTPUT_DIRECTORY,
          'screenshots',
          `${state.name}.${variantName}.png`,
        ),
      });
    }

    await state.open({ app, page, server });

    for (const { name, colorScheme, viewport } of VARIANTS) {
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      await captureVariant(name);
      if (viewport.width === 360) {
        expect.soft(await findAccessibilityViolations(page), name).toEqual([]);
      }
    }

    await page.evaluate(scaleText, 1.3);
    await captureVariant('360-large-text');
  });
}
