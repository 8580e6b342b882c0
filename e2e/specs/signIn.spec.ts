import { TEST_LOGINS } from '../../dev/testLogins';
import { expect, test } from '../support/fixtures';

test('refuses a wrong password', async ({ app }) => {
  await app.submitCredentials({
    ...TEST_LOGINS.supervisor,
    password: 'wrong-password',
  });

  await expect(app.getText('Email or password is incorrect')).toBeVisible();
});

test('opens Home on cached data after a restart offline', async ({
  app,
  page,
}) => {
  await app.signIn('supervisor');
  await app.setDeviceState({ isOnline: false });

  await page.reload();

  await expect(app.getText('Offline')).toBeVisible();
  await expect(app.getText(/^\d+ visits planned$/)).toBeVisible();
  await expect(app.getText('1 over limit')).toBeVisible();
});

test('opens Home after a temporary password is replaced', async ({
  app,
  page,
  server,
}) => {
  await server.runQuery('UPDATE users SET must_change_password = true');
  await app.submitCredentials(TEST_LOGINS.supervisor);

  await page
    .getByLabel('Temporary password')
    .fill(TEST_LOGINS.supervisor.password);
  await page
    .getByLabel('New password', { exact: true })
    .fill('my-own-password');
  await page.getByLabel('Repeat new password').fill('my-own-password');
  await app.getButton('Save password').click();

  await expect(app.getText(/^\d+ visits planned$/)).toBeVisible();
});

test('shows the manager’s Home after the supervisor signs out', async ({
  app,
  page,
}) => {
  await app.signIn('supervisor');
  await app.getButton('Open menu').click();
  await app.getButton('Sign out').click();
  await page
    .getByRole('dialog', { name: 'Sign out?' })
    .getByRole('button', { name: 'Sign out' })
    .click();

  await app.signIn('manager');

  await expect(app.getButton(/^Team Feed/)).toBeVisible();
});
