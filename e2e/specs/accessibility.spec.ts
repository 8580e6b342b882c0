import { findAccessibilityViolations } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { loadScreenStates, waitForTransitions } from '../support/screenStates';

for (const state of loadScreenStates().filter(({ isPrimary }) => isPrimary)) {
  test(`${state.name} has no accessibility violation`, async ({
    app,
    page,
    server,
  }) => {
    await state.open({ app, page, server });
    await waitForTransitions(page);

    expect(await findAccessibilityViolations(page)).toEqual([]);
  });
}
