import pg from 'pg';
import { expect } from 'vitest';
import type { TestServer } from './test-server.js';

export interface UserLock {
  waitUntilRequestBlocks: () => Promise<void>;
  release: () => Promise<void>;
}

/** Locks every user row, which holds any record write in the middle of its transaction. */
export async function lockUsers(databaseUrl: string): Promise<UserLock> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query('BEGIN; SELECT FROM users FOR NO KEY UPDATE');

  async function countBlockedQueries(): Promise<number | null> {
    const { rowCount } = await client.query(
      'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
    );
    return rowCount;
  }

  return {
    waitUntilRequestBlocks: async () => {
      await expect.poll(countBlockedQueries).toBe(1);
    },
    release: () => client.end(),
  };
}

/** Waits until one connection to the server's database is waiting for a lock. */
export async function waitUntilQueryBlocks({
  database,
}: TestServer): Promise<void> {
  await expect
    .poll(() =>
      database.query(
        `SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      ),
    )
    .toHaveLength(1);
}
