import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  Post,
  Query,
  Res,
  UploadedFiles,
} from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import type { Response } from 'express';
import { CurrentUser, Roles } from '../auth/auth.decorators.js';
import type { AuthenticatedUser } from '../auth/authenticated-user.js';
import { IdParamsDto } from '../common/dto/id-params.dto.js';
import { AcceptPhotos } from '../photos/photo-upload.js';
import { ApiRevisionConflict } from '../records/api-revision-conflict.decorator.js';
import { BaseRevisionDto } from '../records/dto/base-revision.dto.js';
import { TombstoneDto } from '../records/dto/tombstone.dto.js';
import { resolveChangedSince } from '../records/list-etag.js';
import { UserRole } from '../users/user.entity.js';
import { InsightDto, InsightPageDto } from './dto/insight.dto.js';
import { ListInsightsQueryDto } from './dto/list-insights-query.dto.js';
import { MAX_INSIGHT_PHOTOS, SaveInsightDto } from './dto/save-insight.dto.js';
import { InsightsService } from './insights.service.js';

@ApiTags('insights')
@Roles(UserRole.Supervisor)
@Controller('insights')
export class InsightsController {
  constructor(private readonly insightsService: InsightsService) {}

  /** The user's insights, newest capture first, including tombstones. */
  @Get()
  async listInsights(
    @CurrentUser() user: AuthenticatedUser,
    @Query() query: ListInsightsQueryDto,
    @Res({ passthrough: true }) response: Response,
  ): Promise<InsightPageDto> {
    const etag = await this.insightsService.getListEtag(user.id);
    const changedSince = resolveChangedSince(response, etag, query);
    return changedSince
      ? this.insightsService.listInsights(user.id, query, changedSince)
      : { items: [], nextCursor: null };
  }

  /** Create, replace or restore one insight with its photos. */
  @Post()
  @HttpCode(HttpStatus.OK)
  @AcceptPhotos('photos', MAX_INSIGHT_PHOTOS)
  @ApiRevisionConflict(InsightDto)
  saveInsight(
    @CurrentUser() user: AuthenticatedUser,
    @Body() body: SaveInsightDto,
    @UploadedFiles() files: Express.Multer.File[] = [],
  ): Promise<InsightDto> {
    return this.insightsService.saveInsight(user, body, files);
  }

  /** Delete one insight and its photos, leaving a tombstone. */
  @Delete(':id')
  @ApiRevisionConflict(InsightDto)
  deleteInsight(
    @CurrentUser() user: AuthenticatedUser,
    @Param() { id }: IdParamsDto,
    @Query() { baseRevision }: BaseRevisionDto,
  ): Promise<TombstoneDto> {
    return this.insightsService.deleteInsight(user, id, baseRevision);
  }
}
