import {
  buildRoute,
  buildUser,
  buildVisit,
} from '../../../../dev/fakes/api/builders';
import { FakeApiServer } from '../../../../dev/fakes/api/FakeApiServer';
import { MemoryStorage } from '../../../../dev/fakes/MemoryStorage';
import {
  advanceClock,
  createSignedInPhone,
  HOUR_MS,
  installFakeClock,
  TestPhone,
} from '../../../test/TestPhone';
import { api } from '../../services/api/generatedApi';
import { ROUTE_LIST_ARGS } from '../../services/api/routeListArgs';

let server: FakeApiServer;
let phone: TestPhone;

beforeEach(async () => {
  installFakeClock();
  server = new FakeApiServer();
  server.otherUsers = [
    buildUser({ id: 'user-2', email: 'second@example.com' }),
  ];
  server.data.routes = [buildRoute()];
  phone = await createSignedInPhone(server);
});

describe('at start', () => {
  it('opens the stored session offline', async () => {
    await phone.setOnline(false);

    await phone.killAndRestart();

    expect(phone.getSession()).toMatchObject({
      status: 'signedIn',
      user: { id: 'user-1' },
    });
  });

  it('discards a token that outlived an uninstall', async () => {
    await phone.killAndRestart(new MemoryStorage());

    expect(phone.getSession().status).toBe('signedOut');
    expect(await phone.tokenStorage.getToken()).toBeNull();
  });

  it('overwrites nothing when storage cannot be read', async () => {
    const expectedValues = new Map(phone.storage.values);
    const storage = new MemoryStorage(phone.storage.values);
    storage.isReadFailing = () => true;

    await phone.killAndRestart(storage);

    expect(phone.getSession().status).toBe('failed');
    expect(storage.values).toEqual(expectedValues);
  });

  it('opens the session on a retry after a keychain error', async () => {
    jest
      .spyOn(phone.tokenStorage, 'getToken')
      .mockRejectedValueOnce(new Error('Keychain is locked'));
    await phone.killAndRestart();

    await phone.sessionManager.restoreSession();

    expect(phone.getSession().status).toBe('signedIn');
  });

  it('syncs a queued record after a new sign-in when the token stays unreadable', async () => {
    await phone.setOnline(false);
    await phone.saveRecord('insight');
    jest
      .spyOn(phone.tokenStorage, 'getToken')
      .mockRejectedValue(new Error('Could not decrypt the value'));
    await phone.killAndRestart();
    await phone.setOnline(true);

    await phone.signIn();

    expect(server.getRecords('insight')).toHaveLength(1);
  });

  it('refuses a new sign-in over data that a later app version wrote', async () => {
    phone.storage.values.set('beatbook/schemaVersion', '99');
    await phone.killAndRestart();

    expect(await phone.signIn()).toMatchObject({ code: 'STORAGE_FAILED' });
  });
});

describe('when the token expires with a record queued', () => {
  beforeEach(async () => {
    server.revokeTokens();
    await phone.saveRecord('insight');
  });

  it('asks the same user to sign in', () => {
    expect(phone.getSession()).toMatchObject({
      status: 'signedOut',
      expiredEmail: 'supervisor@example.com',
    });
  });

  it('counts no attempt', async () => {
    server.addFault({ path: '/insights', delayMs: 1_000 });

    await phone.signIn();

    expect(phone.getUnsyncedChanges()).toMatchObject([
      { syncState: 'pending', attemptCount: 0 },
    ]);
  });

  it('syncs the record after sign-in', async () => {
    await phone.signIn();

    expect(server.getRecords('insight')).toHaveLength(1);
  });
});

describe('when another user signs in', () => {
  beforeEach(async () => {
    await phone.setOnline(false);
    await phone.saveRecord('insight', {
      photoIds: [await phone.takePhoto('photo-1')],
    });
    await phone.sessionManager.signOut();
    await phone.setOnline(true);
    server.addFault({ path: '/routes', status: 500 });
    await phone.signIn('second@example.com');
  });

  it("shows neither the first user's records nor their cache", () => {
    expect(phone.getRecords('insight')).toEqual([]);
    expect(
      api.endpoints.getRoutes.select(ROUTE_LIST_ARGS)(phone.store.getState())
        .data,
    ).toBeUndefined();
  });

  it("does not send the first user's records", async () => {
    await phone.returnToForeground(HOUR_MS);

    expect(phone.listUploads()).toEqual([]);
  });

  it('keeps the records and photos until the first user returns', async () => {
    await phone.killAndRestart();
    await phone.sessionManager.signOut();

    await phone.signIn();

    expect(server.getRecords('insight')).toMatchObject([
      { photoIds: ['PHOTO-1'] },
    ]);
  });
});

it('ignores a download that finishes after another user has signed in', async () => {
  server.addRecords('visit', [buildVisit()]);
  server.addFault({ path: '/visits', delayMs: 1_000 });
  await phone.startRefresh('visit');
  await phone.sessionManager.signOut();
  await phone.signIn('second@example.com');

  await advanceClock(1_000);

  expect(phone.getRecords('visit')).toEqual([]);
  expect(phone.reportedErrors).toEqual([]);
});

it("never pairs one user's profile with another's token when a sign-in is interrupted", async () => {
  server.revokeTokens();
  await phone.saveRecord('insight');
  jest.spyOn(phone.storage, 'setItem').mockRejectedValue(new Error('Killed'));
  await phone.signIn('second@example.com');

  await phone.killAndRestart();

  expect(phone.getSession().status).toBe('signedOut');
  expect(server.getRecords('insight', 'user-2')).toEqual([]);
});

it('revokes the token on sign-out', async () => {
  await phone.sessionManager.signOut();
  await advanceClock();

  expect(server.requests.at(-1)).toMatchObject({
    path: '/auth/logout',
    token: 'token-1',
    status: 204,
  });
});

describe('token refresh', () => {
  it.each([
    [11, 'token-1'],
    [12, 'token-2'],
  ])(
    'after %i hours leaves the phone with %s',
    async (elapsedHours, expectedToken) => {
      await phone.returnToForeground(elapsedHours * HOUR_MS);

      expect(await phone.tokenStorage.getToken()).toBe(expectedToken);
    },
  );

  it('keeps the session when the request fails', async () => {
    server.addFault({ path: '/auth/refresh', status: 500 });

    await phone.returnToForeground(12 * HOUR_MS);

    expect(phone.getSession().status).toBe('signedIn');
  });
});

describe('a password change', () => {
  it('survives a 401 for the old token and then syncs', async () => {
    server.addFault({ path: '/auth/password', delayMs: 1_000 });
    void phone.sessionManager.changePassword(server.password, 'new-password');
    await advanceClock();
    await phone.saveRecord('insight');

    await advanceClock(1_000);

    expect(phone.getRecords('insight')).toMatchObject([
      { syncState: 'synced' },
    ]);
  });

  it('starts the downloads that a temporary password blocked', async () => {
    server.user = buildUser({ mustChangePassword: true });
    server.addRecords('visit', [buildVisit()]);
    const newPhone = await createSignedInPhone(server);

    await newPhone.sessionManager.changePassword(
      server.password,
      'new-password',
    );
    await advanceClock();

    expect(newPhone.getRecords('visit')).toHaveLength(1);
  });
});

it('does not sign in when a proxy answers 200 with HTML', async () => {
  server.addFault({ status: 200, body: '<html>Sign in to Wi-Fi</html>' });

  expect(await new TestPhone(server).signIn()).toMatchObject({
    code: 'UNEXPECTED_RESPONSE',
  });
});
