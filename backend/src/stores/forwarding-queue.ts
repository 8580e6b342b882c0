import type { EntityManager } from 'typeorm';

export const FORWARD_STORE_TASK = 'forwardStore';

export interface ForwardStorePayload {
  submissionId: string;
  /** DMS requests already made for the submission. */
  attemptCount: number;
}

/** Enqueues in the transaction of `manager`, replacing the submission's previous job. */
export async function scheduleForwarding(
  manager: EntityManager,
  payload: ForwardStorePayload,
  delayMs = 0,
): Promise<void> {
  await manager.query(
    'SELECT FROM graphile_worker.add_job($1, $2, job_key => $3, run_at => now() + make_interval(secs => $4))',
    [
      FORWARD_STORE_TASK,
      JSON.stringify(payload),
      payload.submissionId,
      delayMs / 1000,
    ],
  );
}

export async function cancelForwarding(
  manager: EntityManager,
  submissionId: string,
): Promise<void> {
  await manager.query('SELECT FROM graphile_worker.remove_job($1)', [
    submissionId,
  ]);
}
