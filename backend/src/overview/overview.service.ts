import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { AuthenticatedUser } from '../auth/authenticated-user.js';
import { getCurrentMonth } from '../common/months.js';
import { AppConfig } from '../config/app-config.js';
import { UserRole } from '../users/user.entity.js';
import type { KpisDto, OverviewDto, RatioDto } from './dto/overview.dto.js';
import { getPeriodParameters, PERIOD_SQL } from './kpi-period.js';
import {
  ATTENDANCE_KPI_SQL,
  COVERAGE_KPI_SQL,
  PLAN_ADHERENCE_KPI_SQL,
  PRODUCTIVE_CALLS_KPI_SQL,
  RETAILERS_BILLED_KPI_SQL,
  TARGET_KPI_SQL,
} from './kpi-subqueries.js';

type OverviewRow =
  | { scope: 'region' | 'own'; kpis: KpisDto }
  | { scope: 'supervisor'; userId: string; name: string; kpis: KpisDto };

const ZERO_RATIO: RatioDto = { numerator: 0, denominator: 0 };

const ZERO_KPIS: KpisDto = {
  target: ZERO_RATIO,
  coverage: ZERO_RATIO,
  attendance: ZERO_RATIO,
  planAdherence: ZERO_RATIO,
  retailersBilled: ZERO_RATIO,
  productiveCalls: ZERO_RATIO,
};

function buildRatioSum(alias: string): string {
  return `json_build_object('numerator', sum(${alias}.numerator), 'denominator', sum(${alias}.denominator))`;
}

/**
 * Computes each member's KPIs once and adds them to every scope that includes the member.
 * A deactivated report keeps a row in the months where they have working days, a target or retailers.
 * Parameters after the period: $7 region, $8 user id, $9 the same id for a manager, otherwise null.
 */
const OVERVIEW_SQL = `
  SELECT
    scope.kind AS scope,
    scope.user_id AS "userId",
    scope.name,
    json_build_object(
      'target', ${buildRatioSum('target')},
      'coverage', ${buildRatioSum('coverage')},
      'attendance', ${buildRatioSum('attendance')},
      'planAdherence', ${buildRatioSum('plan_adherence')},
      'retailersBilled', ${buildRatioSum('retailers_billed')},
      'productiveCalls', ${buildRatioSum('productive_calls')}
    ) AS kpis
  FROM (${PERIOD_SQL}) AS period
  JOIN users AS member ON member.region = $7 OR member.manager_id = $9
  CROSS JOIN LATERAL (${TARGET_KPI_SQL}) AS target
  CROSS JOIN LATERAL (${ATTENDANCE_KPI_SQL}) AS attendance
  CROSS JOIN LATERAL (${PLAN_ADHERENCE_KPI_SQL}) AS plan_adherence
  CROSS JOIN LATERAL (${RETAILERS_BILLED_KPI_SQL}) AS retailers_billed
  CROSS JOIN LATERAL (${COVERAGE_KPI_SQL}) AS coverage
  CROSS JOIN LATERAL (${PRODUCTIVE_CALLS_KPI_SQL}) AS productive_calls
  JOIN LATERAL (
    VALUES
      ('region', NULL, NULL, member.region = $7),
      ('own', NULL, NULL, member.role = 'supervisor' AND (member.id = $8 OR member.manager_id = $9)),
      ('supervisor', member.id, member.name, member.role = 'supervisor' AND member.manager_id = $9
        AND (member.is_active OR attendance.denominator + target.denominator + coverage.denominator > 0))
  ) AS scope (kind, user_id, name, includes_member) ON scope.includes_member
  GROUP BY scope.kind, scope.user_id, scope.name
  ORDER BY scope.name, scope.user_id`;

@Injectable()
export class OverviewService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly config: AppConfig,
  ) {}

  async getOverview(
    user: AuthenticatedUser,
    requestedMonth?: string,
  ): Promise<OverviewDto> {
    const currentMonth = getCurrentMonth(this.config.company.timeZone);
    const month = requestedMonth ?? currentMonth;
    const rows = await this.dataSource.query<OverviewRow[]>(OVERVIEW_SQL, [
      ...getPeriodParameters(month, this.config.company),
      user.region,
      user.id,
      user.role === UserRole.Manager ? user.id : null,
    ]);

    function toKpisDto(row: OverviewRow | undefined): KpisDto {
      const kpis = row?.kpis ?? ZERO_KPIS;
      // Only each retailer's latest order is stored, which says nothing about other months.
      return month === currentMonth ? kpis : { ...kpis, retailersBilled: null };
    }

    return {
      month,
      regionName: user.region,
      region: toKpisDto(rows.find((row) => row.scope === 'region')),
      own: toKpisDto(rows.find((row) => row.scope === 'own')),
      supervisors: rows
        .filter((row) => row.scope === 'supervisor')
        .map((row) => ({
          userId: row.userId,
          name: row.name,
          ...toKpisDto(row),
        })),
    };
  }
}
