import { Injectable } from '@nestjs/common';
import { DataSource, IsNull } from 'typeorm';
import { Attendance } from '../attendance/attendance.entity.js';
import {
  type AttendanceDto,
  toAttendanceDto,
} from '../attendance/dto/attendance.dto.js';
import { getToday } from '../common/dates.js';
import { ApiException } from '../common/errors/api.exception.js';
import { ErrorCode } from '../common/errors/error-code.js';
import {
  getCurrentMonth,
  getMonthOfDate,
  getMonthRange,
} from '../common/months.js';
import { AppConfig } from '../config/app-config.js';
import { defineQuery, selectProperties } from '../database/define-query.js';
import { getPeriodParameters } from '../overview/kpi-period.js';
import { Retailer } from '../retailers/retailer.entity.js';
import { Stockist } from '../stockists/stockist.entity.js';
import type { TargetDto } from '../targets/dto/target.dto.js';
import type { TargetsQueryDto } from '../targets/dto/targets-query.dto.js';
import { TargetsService } from '../targets/targets.service.js';
import { User } from '../users/user.entity.js';
import { toVisitDto } from '../visits/dto/visit.dto.js';
import { Visit } from '../visits/visit.entity.js';
import type { TeamAttendanceDto } from './dto/team-attendance.dto.js';
import type { TeamMemberDto } from './dto/team-member.dto.js';
import type { TeamVisitDto } from './dto/team-visit.dto.js';
import {
  TEAM_ATTENDANCE_TOTALS_SQL,
  TEAM_DAY_TOTALS_SQL,
} from './team-queries.js';

const findLiveAttendance = defineQuery<
  Attendance,
  [userIds: string[], from: string, to: string]
>((manager) =>
  selectProperties(manager, Attendance, 'attendance')
    .where('attendance.userId = ANY($1) AND attendance.deletedAt IS NULL')
    .andWhere('attendance.date BETWEEN $2 AND $3')
    .orderBy('attendance.date'),
);

@Injectable()
export class TeamService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly targetsService: TargetsService,
    private readonly config: AppConfig,
  ) {}

  async getTeam(
    managerId: string,
    date = getToday(this.config.company.timeZone),
  ): Promise<TeamMemberDto[]> {
    const period = getPeriodParameters(
      getMonthOfDate(date),
      this.config.company,
    );
    const members: Omit<TeamMemberDto, 'attendance'>[] =
      await this.dataSource.query(TEAM_DAY_TOTALS_SQL, [
        ...period,
        managerId,
        date,
      ]);
    const records = await this.findAttendance(members, {
      from: date,
      to: date,
    });
    return members.map((member) => ({
      ...member,
      attendance: records.find(({ userId }) => userId === member.id) ?? null,
    }));
  }

  async getTeamAttendance(
    managerId: string,
    month = getCurrentMonth(this.config.company.timeZone),
  ): Promise<TeamAttendanceDto[]> {
    const period = getPeriodParameters(month, this.config.company);
    const members: Omit<TeamAttendanceDto, 'records'>[] =
      await this.dataSource.query(TEAM_ATTENDANCE_TOTALS_SQL, [
        ...period,
        managerId,
      ]);
    const records = await this.findAttendance(members, getMonthRange(month));
    return members.map((member) => ({
      ...member,
      records: records.filter(({ userId }) => userId === member.id),
    }));
  }

  async getTeamVisits(
    managerId: string,
    userId: string,
    date = getToday(this.config.company.timeZone),
  ): Promise<TeamVisitDto[]> {
    await this.assertDirectReport(managerId, userId);
    const rows = await selectProperties(this.dataSource.manager, Visit, 'visit')
      .addSelect('coalesce(retailer.lat, stockist.lat)', 'partyLat')
      .addSelect('coalesce(retailer.lng, stockist.lng)', 'partyLng')
      .leftJoin(Retailer, 'retailer', 'retailer.id = visit.partyId')
      .leftJoin(Stockist, 'stockist', 'stockist.id = visit.partyId')
      .where({ userId, date, deletedAt: IsNull() })
      .orderBy({ 'visit.slot': 'ASC', 'visit.id': 'ASC' })
      .getRawMany<Visit & Pick<TeamVisitDto, 'partyLat' | 'partyLng'>>();
    return rows.map((row) => ({
      partyLat: row.partyLat,
      partyLng: row.partyLng,
      ...toVisitDto(row),
    }));
  }

  async getTeamTargets(
    managerId: string,
    userId: string,
    query: TargetsQueryDto,
  ): Promise<TargetDto[]> {
    await this.assertDirectReport(managerId, userId);
    return this.targetsService.getTargets(userId, query);
  }

  private async findAttendance(
    members: { id: string }[],
    { from, to }: { from: string; to: string },
  ): Promise<AttendanceDto[]> {
    const records = await findLiveAttendance(
      this.dataSource.manager,
      members.map(({ id }) => id),
      from,
      to,
    );
    return records.map(toAttendanceDto);
  }

  private async assertDirectReport(
    managerId: string,
    userId: string,
  ): Promise<void> {
    if (
      !(await this.dataSource.manager.existsBy(User, { id: userId, managerId }))
    ) {
      throw new ApiException(
        ErrorCode.NotFound,
        `Team member ${userId} not found`,
      );
    }
  }
}
