import {
  Body,
  Controller,
  Delete,
  Get,
  Param,
  Put,
  Query,
} from '@nestjs/common';
import { ApiExtension, ApiTags } from '@nestjs/swagger';
import { CurrentUser, Roles } from '../auth/auth.decorators.js';
import type { AuthenticatedUser } from '../auth/authenticated-user.js';
import { DateRangeQueryDto } from '../common/dto/date-range-query.dto.js';
import { ApiRevisionConflict } from '../records/api-revision-conflict.decorator.js';
import { BaseRevisionDto } from '../records/dto/base-revision.dto.js';
import { TombstoneDto } from '../records/dto/tombstone.dto.js';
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
  listAttendance(
    @CurrentUser() user: AuthenticatedUser,
    @Query() query: DateRangeQueryDto,
  ): Promise<AttendanceDto[]> {
    return this.attendanceService.listAttendance(user.id, query);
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
