import {
  addDaysToDate,
  addMonthsToMonth,
  getFirstDateOfMonth,
  getLastDateOfMonth,
  getMonth,
  getToday,
} from '../../frontend/src/utils/dates';
import { formatDate } from '../../frontend/src/utils/dateFormat';
import { expect, test } from '../support/fixtures';
import {
  createServerVisits,
  getSheet,
  getVisitRow,
  listServerVisits,
  signInAndOpen,
  pickDate,
  pickParty,
  runVisitAction,
} from '../support/plan';
import { moveTouch } from '../support/touch';

const SWIPE_DISTANCE = 170;

/** A little more than two rows. */
const DRAG_DISTANCE = 145;

function getTomorrow() {
  return addDaysToDate(getToday(), 1);
}

test('acceptance check 5: a visit added for tomorrow appears in its Day view as planned', async ({
  app,
  page,
  server,
}) => {
  await server.runQuery('DELETE FROM visits');
  await signInAndOpen(app, '/plan');

  await app.getButton('Add visit').click();
  await app.getButton(/^Retailer or stockist/).click();
  await pickParty(app, 'Lakshmi Provisions');
  await app.getButton('Date: Today').click();
  await pickDate(getSheet(app, 'Choose a date'), getTomorrow());
  await app.getButton('Save visit').click();

  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName(
    formatDate(getTomorrow(), 'weekdayDayLongMonth'),
  );
  await expect(
    app.getButton(/^Lakshmi Provisions · Stop 1 · Planned/),
  ).toBeVisible();
  await expect
    .poll(() => listServerVisits(server, getTomorrow()))
    .toMatchObject([{ partyName: 'Lakshmi Provisions', status: 'planned' }]);
});

test('acceptance check 6: swiping to Skip with an empty reason is blocked with a message', async ({
  app,
  server,
}) => {
  await signInAndOpen(app, '/plan');

  await moveTouch(getVisitRow(app, 'New Star Bakery'), {
    deltaX: -SWIPE_DISTANCE,
  });
  await app.getButton('Skip').tap();
  await app.getButton('Skip visit').tap();

  await expect(
    app.getText('Enter a reason of at least 3 characters'),
  ).toBeVisible();
  expect((await listServerVisits(server, getToday()))[2]).toMatchObject({
    partyName: 'New Star Bakery',
    status: 'planned',
  });
});

test('one swipe marks a visit done with a fix', async ({
  app,
  page,
  server,
}) => {
  await app.setDeviceState({ position: { lat: 13.0032, lng: 80.2562 } });
  await signInAndOpen(app, '/plan');
  const row = getVisitRow(app, 'Lakshmi Provisions');

  await moveTouch(row, { deltaX: SWIPE_DISTANCE });

  await expect(row).toContainText('at the store');
  await expect
    .poll(async () => (await listServerVisits(server, getToday()))[3])
    .toMatchObject({ status: 'done', lat: 13.0032, lng: 80.2562 });
  await expect(page.getByRole('dialog')).toBeHidden();
});

for (const { gesture, selector, holdMs } of [
  { gesture: 'its handle', selector: '[data-testid=drag-handle]', holdMs: 400 },
  { gesture: 'a long press', selector: 'role=button', holdMs: 1200 },
]) {
  test(`dragging a row by ${gesture} reorders the day`, async ({
    app,
    server,
  }) => {
    await signInAndOpen(app, '/plan');

    await moveTouch(getVisitRow(app, 'Velan Stockists').locator(selector), {
      deltaY: DRAG_DISTANCE,
      holdMs,
    });

    await expect
      .poll(async () =>
        (await listServerVisits(server, getToday())).slice(1, 4),
      )
      .toMatchObject([
        { slot: 2, partyName: 'New Star Bakery' },
        { slot: 3, partyName: 'Lakshmi Provisions' },
        { slot: 4, partyName: 'Velan Stockists' },
      ]);
  });
}

test('a vertical swipe on a row scrolls a long day', async ({
  app,
  server,
}) => {
  await createServerVisits(server, getTomorrow(), 30);
  await signInAndOpen(app, `/plan?date=${getTomorrow()}`);

  await moveTouch(app.getButton(/ · Stop 6 · /), { deltaY: -350 });

  await expect(app.getButton(/ · Stop 1 · /)).not.toBeInViewport();
});

test('a long day opens at the next stop', async ({ app, server }) => {
  await server.runQuery('DELETE FROM visits');
  await createServerVisits(server, getToday(), 30);
  await server.runQuery(`UPDATE visits SET status = 'done' WHERE slot <= 20`);

  await signInAndOpen(app, '/plan');

  await expect(app.getButton(/ · Stop 21 · Planned · Next/)).toBeInViewport();
});

test('swiping the week strip opens the next week', async ({ app, page }) => {
  await signInAndOpen(app, '/plan');

  await moveTouch(page.getByRole('tablist'), { deltaX: -SWIPE_DISTANCE });

  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName(
    formatDate(addDaysToDate(getToday(), 7), 'weekdayDayLongMonth'),
  );
});

for (const { action, confirmations } of [
  { action: 'Delete', confirmations: [] },
  { action: 'Reschedule', confirmations: [/^Move to/] },
]) {
  test(`${action} and an addition on a full day both sync after reconnecting`, async ({
    app,
    server,
  }) => {
    await server.runQuery('DELETE FROM visits');
    await createServerVisits(server, getTomorrow(), 30);
    await signInAndOpen(app, `/plan?date=${getTomorrow()}`);
    await app.setDeviceState({ isOnline: false });
    await app.getButton(/ · Stop 1 · /).click();
    for (const buttonName of [
      action,
      ...confirmations,
      'Add visit',
      /^Retailer or stockist/,
    ]) {
      await app.getButton(buttonName).click();
    }
    await pickParty(app, 'Lakshmi Provisions');
    await app.getButton('Save visit').click();
    await app.getText(/^1 visit planned for/).waitFor();

    await app.setDeviceState({ isOnline: true });

    await expect
      .poll(async () =>
        (await listServerVisits(server, getTomorrow()))
          .filter((visit) => visit.status === 'planned')
          .slice(29),
      )
      .toMatchObject([{ slot: 30, partyName: 'Lakshmi Provisions' }]);
  });
}

test('Undo restores a visit whose deletion has synced', async ({
  app,
  server,
}) => {
  await signInAndOpen(app, '/plan');
  const originalVisits = await listServerVisits(server, getToday());
  await runVisitAction(app, 'New Star Bakery', 'Delete');
  await expect.poll(() => listServerVisits(server, getToday())).toHaveLength(6);

  await app.getButton('Undo').click();

  await expect
    .poll(() => listServerVisits(server, getToday()))
    .toEqual(originalVisits);
});

test('a whole month is planned from Home in 5 taps', async ({
  app,
  page,
  server,
}) => {
  const month = addMonthsToMonth(getMonth(getToday()), 1);
  await server.runQuery('DELETE FROM visits');
  await app.signIn('supervisor');

  await app.getButton(/^Journey Plan/).tap();
  await page.getByRole('radio', { name: 'Month' }).tap();
  await app.getButton('Next month').tap();
  await app.getButton('Suggest visits').tap();
  await app.getButton(/^Add \d+ visits$/).tap();

  // A day with neither visits nor a status has only its date as its name.
  const monthName = formatDate(month, 'longMonth');
  await expect(
    app.getButton(new RegExp(`${monthName} · 12 visits$`)).first(),
  ).toBeVisible();
  await expect(app.getButton(new RegExp(`\\d ${monthName}$`))).toHaveCount(0);
});

test('an accepted month of at least 600 visits syncs in at most 5 requests', async ({
  app,
  page,
  server,
}) => {
  const month = addMonthsToMonth(getMonth(getToday()), 2);
  await server.runQuery(`UPDATE retailers SET class = 'A'`);
  await signInAndOpen(
    app,
    `/plan/suggest?view=month&date=${getFirstDateOfMonth(month)}`,
  );
  for (let visitsPerDay = 12; visitsPerDay < 26; visitsPerDay++) {
    await app.getButton('Increase Visits a day').click();
  }
  let requestCount = 0;
  page.on('request', (request) => {
    requestCount += Number(request.method() === 'PUT');
  });

  await app.getButton(/^Add [67]\d\d visits$/).click();

  await expect
    .poll(
      async () =>
        (
          await listServerVisits(
            server,
            getFirstDateOfMonth(month),
            getLastDateOfMonth(month),
          )
        ).length,
    )
    .toBeGreaterThan(600);
  await app.waitUntilIdle();
  expect(requestCount).toBeLessThanOrEqual(5);
});

test('a route of 43 retailers is planned on two days', async ({
  app,
  server,
}) => {
  await server.runQuery('DELETE FROM visits');
  await signInAndOpen(app, '/routes');
  await app.getText('Adyar Market').click();
  await app.getButton('Plan visits on this route').click();

  await app.getButton('Tick all').click();
  await app.getButton('Add 43 visits on 2 days').click();

  await expect(app.getText('0 of 30 done')).toBeVisible();
  await expect
    .poll(() =>
      listServerVisits(server, getTomorrow(), addDaysToDate(getToday(), 2)),
    )
    .toHaveLength(13);
});

test('planning leave moves the visits of that day', async ({ app, server }) => {
  await server.runQuery('DELETE FROM visits');
  await createServerVisits(server, getTomorrow(), 5);
  await signInAndOpen(app, '/calendar');
  await app.getButton('Plan leave or week-off').click();
  await pickDate(getSheet(app, 'Plan leave or week-off'), getTomorrow());

  await app.getButton('Save').click();
  await app.getButton(/^Move to/).click();

  await expect
    .poll(() =>
      listServerVisits(
        server,
        addDaysToDate(getToday(), 2),
        addDaysToDate(getToday(), 3),
      ),
    )
    .toHaveLength(5);
});
