import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { Session } from '../src/auth/session.entity.js';
import { SessionsService } from '../src/auth/sessions.service.js';
import { HEARTBEAT_INTERVAL_MS } from '../src/events/events.service.js';
import { LISTENER_APPLICATION_NAME } from '../src/events/notification-listener.js';
import { publishEvent } from '../src/events/publish-event.js';
import { StoreSubmissionsService } from '../src/stores/store-submissions.service.js';
import {
  openEventStream,
  type TestEventStream,
} from './support/event-stream.js';
import { postInsight, putAttendance } from './support/record-requests.js';
import { createStoreClient } from './support/stores.js';
import {
  startTestServer,
  type TestServer,
  useTestServer,
} from './support/test-server.js';
import {
  createManager,
  createSupervisor,
  type TestUser,
} from './support/users.js';

const server = useTestServer();
let user: TestUser;

beforeEach(async () => {
  user = await createSupervisor(server);
});

describe('event delivery', () => {
  it("delivers only the user's own events", async () => {
    const stream = await openEventStream(server, user.token);

    await publishEvent(server.database, [randomUUID()], { type: 'credit' });
    await publishEvent(server.database, [user.id], { type: 'targets' });

    await expect.poll(() => stream.events).toEqual([{ type: 'targets' }]);
  });

  it('delivers nothing from a transaction that rolls back', async () => {
    const stream = await openEventStream(server, user.token);

    const transaction = server.database.transaction(async (manager) => {
      await publishEvent(manager, [user.id], { type: 'credit' });
      throw new Error('Rollback');
    });
    await expect(transaction).rejects.toThrow('Rollback');
    await publishEvent(server.database, [user.id], { type: 'targets' });

    await expect.poll(() => stream.events).toEqual([{ type: 'targets' }]);
  });

  it('delivers to the last of 2,000 recipients', async () => {
    const stream = await openEventStream(server, user.token);
    const otherIds = Array.from({ length: 1999 }, () => randomUUID());

    await publishEvent(server.database, [...otherIds, user.id], {
      type: 'targets',
    });

    await expect.poll(() => stream.events).toEqual([{ type: 'targets' }]);
  });

  it.each([
    ['insight', (supervisor: TestUser) => postInsight(supervisor)],
    [
      'attendance',
      (supervisor: TestUser) => putAttendance(supervisor, '2025-03-10'),
    ],
  ])(
    "tells a manager on another instance about a report's %s",
    async (_recordType, sendRecord) => {
      const otherServer = await startTestServer(server.environment);
      onTestFinished(() => otherServer.app.close());
      const manager = await createManager(server);
      const supervisor = await createSupervisor(server, {
        managerId: manager.id,
      });
      const stream = await openEventStream(otherServer, manager.token);

      await sendRecord(supervisor).expect(200);

      await expect.poll(() => stream.events).toEqual([{ type: 'team' }]);
    },
  );

  it("announces an accepted store and its new retailer to the store's author", async () => {
    const client = await createStoreClient(server);
    const { submissionId } = await client.saveStore();
    const stream = await openEventStream(server, client.user.token);

    await server.database.transaction((manager) =>
      server.app
        .get(StoreSubmissionsService)
        .applyResult(manager, submissionId, { dmsCode: 'RT-1001' }),
    );

    await expect
      .poll(() => stream.events)
      .toEqual([{ type: 'territory' }, { type: 'stores' }]);
  });
});

describe('stream lifetime', () => {
  it("closes the stream of a signed-out session and keeps the user's other stream", async () => {
    const otherSession = await server.app
      .get(SessionsService)
      .startSession(server.database, user.id);
    const stream = await openEventStream(server, user.token);
    const otherStream = await openEventStream(server, otherSession.token);

    await user.http.post('/auth/logout').expect(204);
    await expect.poll(() => stream.isClosed).toBe(true);
    await publishEvent(server.database, [user.id], { type: 'targets' });

    await expect.poll(() => otherStream.events).toEqual([{ type: 'targets' }]);
  });

  it('closes open streams on shutdown', async () => {
    const otherServer = await startTestServer(server.environment);
    const stream = await openEventStream(otherServer, user.token);

    await otherServer.app.close();

    await expect.poll(() => stream.isClosed).toBe(true);
  });
});

describe('heartbeat', () => {
  let timedServer: TestServer;

  beforeEach(async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    timedServer = await startTestServer(server.environment);
    return async () => {
      await timedServer.app.close();
      vi.useRealTimers();
    };
  });

  it('is sent when the stream opens and after each interval', async () => {
    const stream = await openEventStream(timedServer, user.token);

    vi.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS);

    await expect.poll(() => stream.heartbeatCount).toBe(3);
  });

  it('closes the stream of an expired session', async () => {
    const stream = await openEventStream(timedServer, user.token);
    await server.database.update(
      Session,
      { userId: user.id },
      { expiresAt: new Date(0) },
    );

    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

    await expect.poll(() => stream.isClosed).toBe(true);
  });
});

describe('a lost LISTEN connection', () => {
  async function terminateListener(): Promise<void> {
    await server.database.query(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name = $1',
      [LISTENER_APPLICATION_NAME],
    );
  }

  /** GET /events returns 503 until the listener has reconnected. */
  function waitForEventStream(): Promise<TestEventStream> {
    return vi.waitUntil(
      async () => {
        const stream = await openEventStream(server, user.token);
        return stream.status === 200 && stream;
      },
      { timeout: 15_000 },
    );
  }

  it('closes the open streams', async () => {
    const stream = await waitForEventStream();

    await terminateListener();

    await expect.poll(() => stream.isClosed).toBe(true);
  });

  it('is reopened and delivers to a new stream', async () => {
    const oldStream = await waitForEventStream();
    await terminateListener();
    await expect.poll(() => oldStream.isClosed).toBe(true);
    const stream = await waitForEventStream();

    await publishEvent(server.database, [user.id], { type: 'targets' });

    await expect.poll(() => stream.events).toEqual([{ type: 'targets' }]);
  });
});
