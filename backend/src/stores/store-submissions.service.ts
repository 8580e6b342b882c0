import { Injectable } from '@nestjs/common';
import { Any, type EntityManager, IsNull } from 'typeorm';
import { AssignmentsService } from '../assignments/assignments.service.js';
import { publishEvent } from '../events/publish-event.js';
import { lockImportedData } from '../masters/lock-imported-data.js';
import { normalizeCode } from '../masters/normalize-code.js';
import { Retailer, RetailerClass } from '../retailers/retailer.entity.js';
import { Route } from '../routes/route.entity.js';
import { cancelForwarding } from './forwarding-queue.js';
import { Store, StoreState } from './store.entity.js';

export type DmsResult = { dmsCode: string } | { rejectReason: string };

/** `unchanged`: the submission already has this result. `conflict`: it already has a different one. */
export type DmsResultOutcome =
  'applied' | 'unchanged' | 'conflict' | 'notFound';

function hasResult(store: Store, result: DmsResult): boolean {
  return 'dmsCode' in result
    ? store.dmsCode !== null &&
        normalizeCode(store.dmsCode) === normalizeCode(result.dmsCode)
    : store.rejectReason === result.rejectReason;
}

/**
 * The state changes of a submission, shared by the DMS worker and the exchange
 * by file. Each runs in the caller's transaction and increments the revision.
 */
@Injectable()
export class StoreSubmissionsService {
  constructor(private readonly assignments: AssignmentsService) {}

  /**
   * Makes pending stores read-only. Read their content after this call, and
   * commit before sending it: an edit is then either included or refused.
   */
  async markHandedOver(
    manager: EntityManager,
    submissionIds: string[],
  ): Promise<void> {
    const result = await manager
      .createQueryBuilder()
      .update(Store)
      .set({ handedOverAt: () => 'now()', revision: () => 'revision + 1' })
      .where({
        submissionId: Any(submissionIds),
        handedOverAt: IsNull(),
        deletedAt: IsNull(),
      })
      .returning('user_id AS "userId"')
      .execute();
    const userIds = (result.raw as Pick<Store, 'userId'>[]).map(
      ({ userId }) => userId,
    );
    await publishEvent(manager, userIds, { type: 'stores' });
  }

  /** The first result of a submission is final. */
  async applyResult(
    manager: EntityManager,
    submissionId: string,
    result: DmsResult,
  ): Promise<DmsResultOutcome> {
    // The DMS may import the new retailer while this transaction creates it.
    await lockImportedData(manager);
    const store = await manager.findOne(Store, {
      where: { submissionId, deletedAt: IsNull() },
      lock: { mode: 'for_no_key_update' },
    });
    if (!store) {
      return 'notFound';
    }
    if (store.state !== StoreState.Pending) {
      return hasResult(store, result) ? 'unchanged' : 'conflict';
    }

    const resultColumns =
      'dmsCode' in result
        ? {
            state: StoreState.Synced,
            dmsCode: result.dmsCode,
            retailerId: await this.linkRetailer(manager, store, result.dmsCode),
          }
        : { state: StoreState.Rejected, rejectReason: result.rejectReason };
    await manager.update(Store, store.id, {
      ...resultColumns,
      handedOverAt: store.handedOverAt ?? new Date(),
      revision: store.revision + 1,
    });
    await cancelForwarding(manager, submissionId);
    await publishEvent(manager, [store.userId], { type: 'stores' });
    return 'applied';
  }

  /** Returns the id of the retailer with `dmsCode`, creating it from `store` if there is none. */
  private async linkRetailer(
    manager: EntityManager,
    store: Store,
    dmsCode: string,
  ): Promise<string> {
    const codeKey = normalizeCode(dmsCode);
    await this.assignments.snapshotFinishedMonths(manager);
    await manager
      .createQueryBuilder()
      .insert()
      .into(Retailer)
      .values({
        code: dmsCode,
        codeKey,
        name: store.name,
        routeId: store.routeId,
        address: store.address || null,
        channel: store.channel || null,
        class: RetailerClass.C,
        contactRole: store.ownerLabel || null,
        lat: store.lat,
        lng: store.lng,
      })
      .orIgnore()
      .execute();

    const retailer = await manager.findOneByOrFail(Retailer, { codeKey });
    const route = await manager.findOneByOrFail(Route, {
      id: retailer.routeId,
    });
    await publishEvent(manager, [route.userId], { type: 'territory' });
    return retailer.id;
  }
}
