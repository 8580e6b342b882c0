import { Injectable, Logger } from '@nestjs/common';
import { DataSource, type EntityManager, IsNull, Not } from 'typeorm';
import { AppConfig } from '../config/app-config.js';
import { selectProperties } from '../database/define-query.js';
import { Distributor } from '../distributors/distributor.entity.js';
import { Route } from '../routes/route.entity.js';
import {
  type ForwardStorePayload,
  scheduleForwarding,
} from '../stores/forwarding-queue.js';
import { StoreSubmissionsService } from '../stores/store-submissions.service.js';
import { Store, StoreState } from '../stores/store.entity.js';
import { User } from '../users/user.entity.js';
import { DmsClient, type DmsSubmission } from './dms.client.js';
import { calculateRetryDelayMs } from './retry-delay.js';

/** fetch reports every network failure as "fetch failed", with the reason in `cause`. */
function describeError(error: unknown): string {
  return String(
    error instanceof Error && error.cause instanceof Error
      ? error.cause
      : error,
  );
}

@Injectable()
export class StoreForwarderService {
  private readonly logger = new Logger(StoreForwarderService.name);

  constructor(
    private readonly dataSource: DataSource,
    private readonly submissions: StoreSubmissionsService,
    private readonly dmsClient: DmsClient,
    private readonly config: AppConfig,
  ) {}

  /** Makes one DMS request, and schedules another unless it gives a result. */
  async forwardStore({
    submissionId,
    attemptCount,
  }: ForwardStorePayload): Promise<void> {
    const retryPayload = { submissionId, attemptCount: attemptCount + 1 };
    const retryDelayMs = calculateRetryDelayMs(retryPayload.attemptCount);

    const submission = await this.dataSource.transaction(async (manager) => {
      await this.submissions.markHandedOver(manager, [submissionId]);
      const pendingSubmission = await this.findHandedOverSubmission(
        manager,
        submissionId,
      );
      if (pendingSubmission) {
        // The queue keeps the job of a killed process locked for four hours, so the retry is committed in advance.
        await scheduleForwarding(
          manager,
          retryPayload,
          this.config.dmsTimeoutMs + retryDelayMs,
        );
      }
      return pendingSubmission;
    });
    if (!submission) {
      return;
    }

    try {
      const result = await this.dmsClient.submitStore(submission);
      await this.dataSource.transaction((manager) =>
        this.submissions.applyResult(manager, submissionId, result),
      );
    } catch (error) {
      this.logger.warn('Store forwarding failed', {
        ...retryPayload,
        retryDelayMs,
        cause: describeError(error),
      });
      await scheduleForwarding(
        this.dataSource.manager,
        retryPayload,
        retryDelayMs,
      );
    }
  }

  private findHandedOverSubmission(
    manager: EntityManager,
    submissionId: string,
  ): Promise<DmsSubmission | undefined> {
    return selectProperties(manager, Store, 'store', [
      'submissionId',
      'id',
      'name',
      'ownerLabel',
      'channel',
      'address',
      'lat',
      'lng',
      'createdAt',
    ])
      .addSelect('route.code', 'routeCode')
      .addSelect('distributor.code', 'distributorCode')
      .addSelect('supervisor.email', 'supervisorEmail')
      .innerJoin(User, 'supervisor', 'supervisor.id = store.userId')
      .innerJoin(Route, 'route', 'route.id = store.routeId')
      .leftJoin(
        Distributor,
        'distributor',
        'distributor.id = route.distributorId',
      )
      .where({
        submissionId,
        state: StoreState.Pending,
        handedOverAt: Not(IsNull()),
      })
      .getRawOne<DmsSubmission>();
  }
}
