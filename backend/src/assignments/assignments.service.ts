import { Injectable } from '@nestjs/common';
import { Any, type EntityManager } from 'typeorm';
import { addMonths, getCurrentMonth } from '../common/months.js';
import { AppConfig } from '../config/app-config.js';
import { selectProperties } from '../database/define-query.js';
import { Retailer } from '../retailers/retailer.entity.js';
import { Target } from '../targets/target.entity.js';

const INSERT_MISSING_SNAPSHOTS_SQL = `
  INSERT INTO territory_snapshots (user_id, month, retailer_ids)
  SELECT users.id, $1, ARRAY(
    SELECT retailers.id
    FROM routes
    JOIN retailers ON retailers.route_id = routes.id AND retailers.is_active
    WHERE routes.user_id = users.id AND routes.is_active
  )
  FROM users
  WHERE NOT EXISTS (SELECT FROM territory_snapshots WHERE user_id = users.id AND month = $1)
  ORDER BY users.id
  ON CONFLICT DO NOTHING`;

const REASSIGN_TARGETS_SQL = `
  UPDATE targets SET user_id = distributors.user_id
  FROM distributors
  WHERE distributors.id = targets.distributor_id
    AND targets.month >= $1
    AND targets.user_id <> distributors.user_id`;

const REASSIGN_SALESMAN_ACTIVITIES_SQL = `
  UPDATE salesman_activities AS activities SET user_id = distributors.user_id
  FROM salesmen
  JOIN distributors ON distributors.id = salesmen.distributor_id
  WHERE salesmen.id = activities.salesman_id
    AND activities.month >= $1
    AND activities.user_id <> distributors.user_id`;

/** Keeps the figures of finished months unchanged when the territory changes. */
@Injectable()
export class AssignmentsService {
  constructor(private readonly config: AppConfig) {}

  /**
   * Call before changing routes or retailers. Only the first call in a month
   * writes, so the snapshot is the state in which the previous month ended.
   */
  async snapshotFinishedMonths(manager: EntityManager): Promise<void> {
    // A company's first retailer import also describes the months before it.
    if (await manager.exists(Retailer)) {
      const previousMonth = addMonths(
        getCurrentMonth(this.config.company.timeZone),
        -1,
      );
      await manager.query(INSERT_MISSING_SNAPSHOTS_SQL, [previousMonth]);
    }
  }

  /**
   * Returns a lookup of the supervisor who holds a distributor's finished month. A category
   * that is imported for that month after a reassignment belongs to the same supervisor.
   */
  async loadFinishedMonthOwners(
    manager: EntityManager,
    distributorIds: string[],
    months: string[],
  ): Promise<(distributorId: string, month: string) => string | undefined> {
    const currentMonth = getCurrentMonth(this.config.company.timeZone);
    const finishedMonths = [...new Set(months)].filter(
      (month) => month < currentMonth,
    );
    const targets = await selectProperties(manager, Target, 'target', [
      'distributorId',
      'month',
      'userId',
    ])
      .distinct()
      .where({ distributorId: Any(distributorIds), month: Any(finishedMonths) })
      .getRawMany<Pick<Target, 'distributorId' | 'month' | 'userId'>>();
    const userIds = new Map(
      targets.map(({ distributorId, month, userId }) => [
        `${distributorId} ${month}`,
        userId,
      ]),
    );
    return (distributorId, month) => userIds.get(`${distributorId} ${month}`);
  }

  /** Call after changing distributors or salesmen. Moves the current and later months to the current supervisor. */
  async reassignOpenMonths(manager: EntityManager): Promise<void> {
    const currentMonth = getCurrentMonth(this.config.company.timeZone);
    await manager.query(REASSIGN_TARGETS_SQL, [currentMonth]);
    await manager.query(REASSIGN_SALESMAN_ACTIVITIES_SQL, [currentMonth]);
  }
}
