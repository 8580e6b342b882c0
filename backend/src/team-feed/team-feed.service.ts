import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { Attendance } from '../attendance/attendance.entity.js';
import { toAttendanceDto } from '../attendance/dto/attendance.dto.js';
import { createPage, parseCursor } from '../common/pagination.js';
import { toInsightDto } from '../insights/dto/insight.dto.js';
import type { Insight } from '../insights/insight.entity.js';
import type { TeamFeedQueryDto } from './dto/team-feed-query.dto.js';
import type { TeamFeedItemDto, TeamFeedPageDto } from './dto/team-feed.dto.js';
import { TEAM_FEED_SQL } from './team-feed-query.js';

type TeamFeedRow = { userName: string } & (
  ({ kind: 'insight' } & Insight) | ({ kind: 'attendance' } & Attendance)
);

function toTeamFeedItemDto(row: TeamFeedRow): TeamFeedItemDto {
  return {
    kind: row.kind,
    id: row.id,
    userId: row.userId,
    userName: row.userName,
    date: row.date,
    receivedAt: row.receivedAt,
    attendance: row.kind === 'attendance' ? toAttendanceDto(row) : null,
    insight: row.kind === 'insight' ? toInsightDto(row) : null,
  };
}

@Injectable()
export class TeamFeedService {
  constructor(private readonly dataSource: DataSource) {}

  /** Ordered by arrival, not capture: a record that arrives days late appears first, not inside pages already read. */
  async getTeamFeed(
    managerId: string,
    query: TeamFeedQueryDto,
  ): Promise<TeamFeedPageDto> {
    const position = query.cursor ? parseCursor(query.cursor) : undefined;
    const rows = await this.dataSource.query<TeamFeedRow[]>(TEAM_FEED_SQL, [
      managerId,
      query.userId,
      query.type,
      query.from,
      query.to,
      position?.time,
      position?.id,
      query.limit + 1,
    ]);
    return createPage(
      rows,
      query.limit,
      ({ receivedAt, id }) => ({ time: receivedAt, id }),
      toTeamFeedItemDto,
    );
  }
}
