import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TOUCH_TARGET_PX = 44;
const CONTROL_SELECTOR =
  'button, a, input, textarea, [role=button], [role=link], [role=radio], [role=checkbox], [role=tab], [role=switch]';

async function findAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        (node) =>
          `${id}: ${node.html.slice(0, 200)} ${node.failureSummary ?? ''}`,
      ),
    );
}

function findSmallTouchTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(
            (control) =>
              Math.min(control.offsetWidth, control.offsetHeight) < minSize,
          )
          .map(
            (control) =>
              `touch target "${control.ariaLabel ?? control.innerText}" is ${control.offsetWidth} × ${control.offsetHeight}`,
          ),
      MIN_TOUCH_TARGET_PX,
    );
}

/** Lists serious and critical axe violations, and touch targets below 44 points. */
export async function findAccessibilityViolations(
  page: Page,
): Promise<string[]> {
  return [
    ...(await findAxeViolations(page)),
    ...(await findSmallTouchTargets(page)),
  ];
}
