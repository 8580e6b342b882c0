import { rename, rm } from 'node:fs/promises';
import { Injectable } from '@nestjs/common';
import {
  DataSource,
  type EntityManager,
  type ObjectLiteral,
  type SelectQueryBuilder,
} from 'typeorm';
import { getMonthOfDate } from '../common/months.js';
import { AppConfig } from '../config/app-config.js';
import {
  getSpreadsheetFormat,
  type SpreadsheetRow,
  writeSpreadsheet,
} from '../spreadsheets/write-spreadsheet.js';
import { StoreSubmissionsService } from '../stores/store-submissions.service.js';
import { StoreState } from '../stores/store.entity.js';
import { User } from '../users/user.entity.js';
import { EXPORT_DEFINITIONS, type ExportType } from './export-definitions.js';

const BATCH_SIZE = 5000;

export interface ExportOptions {
  output: string;
  /** Both dates are inclusive. An omitted one does not limit the period. */
  from?: string;
  to?: string;
  /** For stores: only those that await a result. */
  pending?: boolean;
}

type ExportQuery = SelectQueryBuilder<ObjectLiteral>;

/** Reads through a cursor, so that memory does not grow with the row count. */
async function* readBatches(
  manager: EntityManager,
  query: ExportQuery,
  headers: string[],
  onBatch: (rowCount: number) => void,
): AsyncGenerator<SpreadsheetRow[]> {
  const [sql, parameters] = query.getQueryAndParameters();
  await manager.query(`DECLARE export_rows CURSOR FOR ${sql}`, parameters);
  for (;;) {
    const records = await manager.query<
      Record<string, SpreadsheetRow[number]>[]
    >(`FETCH ${BATCH_SIZE} FROM export_rows`);
    if (records.length === 0) {
      return;
    }
    onBatch(records.length);
    yield records.map((record) => headers.map((header) => record[header]));
  }
}

@Injectable()
export class ExportsService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly config: AppConfig,
    private readonly storeSubmissions: StoreSubmissionsService,
  ) {}

  /**
   * Returns the row count. The file appears only after the transaction has
   * committed, and a failed write hands no store over.
   */
  async runExport(type: ExportType, options: ExportOptions): Promise<number> {
    const format = getSpreadsheetFormat(options.output);
    const temporaryPath = `${options.output}.partial`;
    const columns = Object.entries(EXPORT_DEFINITIONS[type].columns).map(
      ([header, column]) =>
        typeof column === 'string'
          ? { header, sql: column }
          : { header, ...column },
    );

    let rowCount = 0;
    try {
      await this.dataSource.transaction(async (manager) => {
        const query = this.createQuery(manager, type, options);
        if (type === 'stores' && !this.config.dmsBaseUrl) {
          await this.handOverStores(manager, query);
        }
        for (const { header, sql } of columns) {
          query.addSelect(sql, header);
        }

        const headers = columns.map(({ header }) => header);
        const batches = readBatches(
          manager,
          query,
          headers,
          (count) => (rowCount += count),
        );
        await writeSpreadsheet(temporaryPath, format, { columns, batches });
      });
      await rename(temporaryPath, options.output);
    } finally {
      await rm(temporaryPath, { force: true });
    }
    return rowCount;
  }

  private createQuery(
    manager: EntityManager,
    type: ExportType,
    { from, to, pending }: ExportOptions,
  ): ExportQuery {
    const { createQuery, periodSql, isMonthly, orderBy } =
      EXPORT_DEFINITIONS[type];
    const toPeriod = (date: string): string =>
      isMonthly ? getMonthOfDate(date) : date;
    const query = createQuery(manager)
      .select([])
      .innerJoin(User, 'supervisor', 'supervisor.id = record.userId')
      .setParameter('timeZone', this.config.company.timeZone);

    if (from) {
      query.andWhere(`${periodSql} >= :from`, { from: toPeriod(from) });
    }
    if (to) {
      query.andWhere(`${periodSql} <= :to`, { to: toPeriod(to) });
    }
    if (pending) {
      query.andWhere({ state: StoreState.Pending });
    }
    for (const sql of [periodSql, 'supervisor.email', ...orderBy]) {
      query.addOrderBy(sql);
    }
    return query;
  }

  /** Also narrows `query`, so that a store that arrives meanwhile waits for the next export. */
  private async handOverStores(
    manager: EntityManager,
    query: ExportQuery,
  ): Promise<void> {
    const stores = await query
      .clone()
      .select('record.submissionId', 'submissionId')
      .andWhere('record.handedOverAt IS NULL')
      .getRawMany<{ submissionId: string }>();
    await this.storeSubmissions.markHandedOver(
      manager,
      stores.map(({ submissionId }) => submissionId),
    );
    query.andWhere('record.handedOverAt IS NOT NULL');
  }
}
