import { HttpStatus, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { AuthenticatedUser } from '../auth/authenticated-user.js';
import {
  type DateRangeQueryDto,
  resolveDateRange,
} from '../common/dto/date-range-query.dto.js';
import {
  ApiException,
  requireApiException,
} from '../common/errors/api.exception.js';
import type { ErrorDto } from '../common/errors/error.dto.js';
import { validateDto } from '../common/validation/validation.pipe.js';
import { AppConfig } from '../config/app-config.js';
import { defineQuery, selectProperties } from '../database/define-query.js';
import type { TombstoneDto } from '../records/dto/tombstone.dto.js';
import { buildChangedSinceSql, selectListEtag } from '../records/list-etag.js';
import { notifyManager } from '../records/notify-manager.js';
import { applyVisitChanges, type VisitOutcome } from './apply-visit-changes.js';
import type { SaveVisitDto } from './dto/save-visit.dto.js';
import {
  type SaveVisitsDto,
  VisitChangeDto,
  type VisitResultDto,
} from './dto/save-visits.dto.js';
import { toVisitDto, type VisitDto } from './dto/visit.dto.js';
import { visitWriter } from './visit-writer.js';
import { Visit } from './visit.entity.js';

type RangeParameters = [userId: string, from: string, to: string];

const IN_RANGE = 'visit.userId = $1 AND visit.date BETWEEN $2 AND $3';

const findListEtag = defineQuery<{ etag: string }, RangeParameters>((manager) =>
  selectListEtag(manager, Visit, 'visit').where(IN_RANGE),
);

const findVisits = defineQuery<Visit, [...RangeParameters, changedSince: Date]>(
  (manager) =>
    selectProperties(manager, Visit, 'visit')
      .where(IN_RANGE)
      .andWhere(buildChangedSinceSql('visit', '$4'))
      .orderBy({ 'visit.date': 'ASC', 'visit.slot': 'ASC', 'visit.id': 'ASC' }),
);

function toResultDto(id: string, outcome: VisitOutcome): VisitResultDto {
  if (outcome instanceof ApiException) {
    const { record = null, ...error }: ErrorDto & { record?: VisitDto | null } =
      outcome.body;
    return { id, status: outcome.getStatus(), record, error };
  }
  return {
    id,
    status: HttpStatus.OK,
    record: toVisitDto(outcome),
    error: null,
  };
}

@Injectable()
export class VisitsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly config: AppConfig,
  ) {}

  async getListEtag(userId: string, query: DateRangeQueryDto): Promise<string> {
    const { manager } = this.dataSource;
    const { from, to } = resolveDateRange(query, this.config.company.timeZone);
    const [{ etag }] = await findListEtag(manager, userId, from, to);
    return etag;
  }

  async listVisits(
    userId: string,
    query: DateRangeQueryDto,
    changedSince: Date,
  ): Promise<VisitDto[]> {
    const { manager } = this.dataSource;
    const { from, to } = resolveDateRange(query, this.config.company.timeZone);
    const visits = await findVisits(manager, userId, from, to, changedSince);
    return visits.map(toVisitDto);
  }

  async saveVisit(
    user: AuthenticatedUser,
    id: string,
    dto: SaveVisitDto,
  ): Promise<VisitDto> {
    const [outcome] = await this.applyChanges(user, [{ id, ...dto }]);
    if (outcome instanceof ApiException) {
      throw outcome;
    }
    return toVisitDto(outcome);
  }

  async saveVisits(
    user: AuthenticatedUser,
    { visits }: SaveVisitsDto,
  ): Promise<VisitResultDto[]> {
    const items = await Promise.all(
      visits.map((visit) =>
        validateDto(VisitChangeDto, visit).catch(requireApiException),
      ),
    );
    const changes = items.filter((item) => item instanceof VisitChangeDto);
    const outcomes = await this.applyChanges(user, changes);

    return items.map((item, index) =>
      toResultDto(
        visits[index].id,
        item instanceof ApiException ? item : outcomes[changes.indexOf(item)],
      ),
    );
  }

  deleteVisit(
    user: AuthenticatedUser,
    id: string,
    baseRevision: number,
  ): Promise<TombstoneDto> {
    return this.dataSource.transaction((manager) =>
      visitWriter.deleteRecord(
        manager,
        { userId: user.id, key: id, baseRevision },
        () => notifyManager(manager, user),
      ),
    );
  }

  private applyChanges(
    user: AuthenticatedUser,
    changes: VisitChangeDto[],
  ): Promise<VisitOutcome[]> {
    return this.dataSource.transaction((manager) =>
      applyVisitChanges(manager, user, changes, this.config.company.timeZone),
    );
  }
}
