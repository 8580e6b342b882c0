import {
  Body,
  Controller,
  Delete,
  Get,
  Param,
  Put,
  Query,
  Res,
} from '@nestjs/common';
import { ApiExtension, ApiTags } from '@nestjs/swagger';
import type { Response } from 'express';
import { CurrentUser, Roles } from '../auth/auth.decorators.js';
import type { AuthenticatedUser } from '../auth/authenticated-user.js';
import { ApiRevisionConflict } from '../records/api-revision-conflict.decorator.js';
import { BaseRevisionDto } from '../records/dto/base-revision.dto.js';
import { RecordRangeQueryDto } from '../records/dto/changes-query.dto.js';
import { TombstoneDto } from '../records/dto/tombstone.dto.js';
import { resolveChangedSince } from '../records/list-etag.js';
import { UserRole } from '../users/user.entity.js';
import { MAX_LEAVE_DAYS_AHEAD } from './attendance-rules.js';
import { AttendanceService } from './attendance.service.js';
import { AttendanceDto } from './dto/attendance.dto.js';
import { DateParamsDto } from './dto/date-params.dto.js';
import { SaveAttendanceDto } from './dto/save-attendance.dto.js';

@ApiTags('attendance')
@Roles(UserRole.Supervisor)
@Controller('attendance')
export class AttendanceController {
  constructor(private readonly attendanceService: AttendanceService) {}

  /** The user's attendance by date, including tombstones. */
  @Get()
  async listAttendance(
    @CurrentUser() user: AuthenticatedUser,
    @Query() query: RecordRangeQueryDto,
    @Res({ passthrough: true }) response: Response,
  ): Promise<AttendanceDto[]> {
    const etag = await this.attendanceService.getListEtag(user.id, query);
    const changedSince = resolveChangedSince(response, etag, query);
    return changedSince
      ? this.attendanceService.listAttendance(user.id, query, changedSince)
      : [];
  }

  /** Mark or plan one date. Present is final. */
  @Put(':date')
  @ApiExtension('x-max-days-ahead', MAX_LEAVE_DAYS_AHEAD)
  @ApiRevisionConflict(AttendanceDto)
  saveAttendance(
    @CurrentUser() user: AuthenticatedUser,
    @Param() { date }: DateParamsDto,
    @Body() body: SaveAttendanceDto,
  ): Promise<AttendanceDto> {
    return this.attendanceService.saveAttendance(user, date, body);
  }

  /** Cancel a leave, holiday or week-off. */
  @Delete(':date')
  @ApiRevisionConflict(AttendanceDto)
  deleteAttendance(
    @CurrentUser() user: AuthenticatedUser,
    @Param() { date }: DateParamsDto,
    @Query() { baseRevision }: BaseRevisionDto,
  ): Promise<TombstoneDto> {
    return this.attendanceService.deleteAttendance(user, date, baseRevision);
  }
}
