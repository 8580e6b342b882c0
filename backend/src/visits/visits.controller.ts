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
import { IdParamsDto } from '../common/dto/id-params.dto.js';
import { ApiRevisionConflict } from '../records/api-revision-conflict.decorator.js';
import { BaseRevisionDto } from '../records/dto/base-revision.dto.js';
import { RecordRangeQueryDto } from '../records/dto/changes-query.dto.js';
import { TombstoneDto } from '../records/dto/tombstone.dto.js';
import { resolveChangedSince } from '../records/list-etag.js';
import { UserRole } from '../users/user.entity.js';
import { MAX_VISITS_PER_DAY } from './day-limits.js';
import { SaveVisitDto } from './dto/save-visit.dto.js';
import { SaveVisitsDto, VisitResultDto } from './dto/save-visits.dto.js';
import { VisitDto } from './dto/visit.dto.js';
import { VisitsService } from './visits.service.js';

@ApiTags('visits')
@Roles(UserRole.Supervisor)
@Controller('visits')
export class VisitsController {
  constructor(private readonly visitsService: VisitsService) {}

  /** The user's visits by date and slot, including tombstones. */
  @Get()
  async listVisits(
    @CurrentUser() user: AuthenticatedUser,
    @Query() query: RecordRangeQueryDto,
    @Res({ passthrough: true }) response: Response,
  ): Promise<VisitDto[]> {
    const etag = await this.visitsService.getListEtag(user.id, query);
    const changedSince = resolveChangedSince(response, etag, query);
    return changedSince
      ? this.visitsService.listVisits(user.id, query, changedSince)
      : [];
  }

  /** Save or delete several visits, with one result each, in request order. */
  @Put()
  saveVisits(
    @CurrentUser() user: AuthenticatedUser,
    @Body() body: SaveVisitsDto,
  ): Promise<VisitResultDto[]> {
    return this.visitsService.saveVisits(user, body);
  }

  /** Create, replace or restore one visit. */
  @Put(':id')
  @ApiExtension('x-max-visits-per-day', MAX_VISITS_PER_DAY)
  @ApiRevisionConflict(VisitDto)
  saveVisit(
    @CurrentUser() user: AuthenticatedUser,
    @Param() { id }: IdParamsDto,
    @Body() body: SaveVisitDto,
  ): Promise<VisitDto> {
    return this.visitsService.saveVisit(user, id, body);
  }

  /** Delete one visit, leaving a tombstone. */
  @Delete(':id')
  @ApiRevisionConflict(VisitDto)
  deleteVisit(
    @CurrentUser() user: AuthenticatedUser,
    @Param() { id }: IdParamsDto,
    @Query() { baseRevision }: BaseRevisionDto,
  ): Promise<TombstoneDto> {
    return this.visitsService.deleteVisit(user, id, baseRevision);
  }
}
