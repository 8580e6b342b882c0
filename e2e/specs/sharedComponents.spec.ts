import { expect, test } from '../support/fixtures';
import { waitForTransitions } from '../support/screenStates';

test('a form scrolls its first invalid field into view', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 400 });
  await app.signIn('supervisor');
  await app.openScreen('/insights/new');
  await page.getByRole('radio', { name: 'Stock status' }).click();
  await page.getByLabel('What did you see?').fill('Only four bottles left');
  await app.getText(/^Location attached/).scrollIntoViewIfNeeded();

  await app.getButton('Save insight').click();

  await expect(app.getText('Choose a stock level')).toBeInViewport();
});

test('a sheet opens again after its backdrop dismissed it', async ({
  app,
  page,
}) => {
  const sheet = page.getByRole('dialog', { name: 'Choose a retailer' });
  await app.signIn('supervisor');
  await app.openScreen('/insights/new');
  await app.getButton(/^Retailer/).click();
  await expect(sheet).toBeInViewport();
  await waitForTransitions(page);
  await app.getButton('Dismiss').tap({ position: { x: 200, y: 8 } });
  await sheet.waitFor({ state: 'detached' });

  await app.getButton(/^Retailer/).click();

  await expect(sheet).toBeInViewport();
});

test('a toast stays above stacked bottom buttons', async ({ app, page }) => {
  // This width stacks the buttons, as large text does on a phone.
  await page.setViewportSize({ width: 240, height: 640 });
  await app.signIn('supervisor');
  await app.openScreen('/plan');

  await app.getButton('Done: Anand Super Mart').click();

  const undoBottom = await app
    .getButton('Undo')
    .evaluate((button) => button.getBoundingClientRect().bottom);
  const upperButtonTop = await app
    .getButton('Suggest visits')
    .evaluate((button) => button.getBoundingClientRect().top);
  expect(upperButtonTop).toBe(514);
  expect(undoBottom).toBeLessThan(upperButtonTop);
});
