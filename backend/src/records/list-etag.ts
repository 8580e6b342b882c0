import type { Type } from '@nestjs/common';
import type { Response } from 'express';
import type { EntityManager, SelectQueryBuilder } from 'typeorm';
import type { ChangesQueryDto } from './dto/changes-query.dto.js';
import type { SyncedRecord } from './synced-record.entity.js';

/** Increment it when a record's DTO changes, so that phones download whole lists again. */
const FORMAT_VERSION = 1;
const ETAG_PATTERN = new RegExp(
  `^W/"${FORMAT_VERSION}:-?\\d+:(?<changedAtSeconds>\\d{1,11})"$`,
);

// A user's writes commit in the order of their times, apart from the skew between instances' clocks.
const MAX_CLOCK_SKEW_MS = 10 * 60_000;

/** Two comparisons, unlike one of `greatest`, can be checked in the index. */
export function buildChangedSinceSql(alias: string, parameter: string): string {
  return `(${alias}.receivedAt >= ${parameter} OR ${alias}.deletedAt >= ${parameter})`;
}

/**
 * Selects a list's `etag`: the format version, a checksum and the time of the last change.
 * Every write increments its record's revision, so ids and revisions identify the list.
 */
export function selectListEtag<Entity extends SyncedRecord>(
  manager: EntityManager,
  entity: Type<Entity>,
  alias: string,
): SelectQueryBuilder<Entity> {
  const checksum = `sum(uuid_hash_extended(${alias}.id, ${alias}.revision))`;
  const changedAt = `max(greatest(${alias}.receivedAt, ${alias}.deletedAt))`;
  // A future time, left by a wrong clock, would hide the changes before it.
  const seconds = `extract(epoch FROM least(coalesce(${changedAt}, 'epoch'), now()))::bigint`;
  return manager
    .createQueryBuilder(entity, alias)
    .select(
      `format('W/"${FORMAT_VERSION}:%s:%s"', coalesce(${checksum}, 0), ${seconds})`,
      'etag',
    );
}

/**
 * Sets `etag` and returns the time from which changed records must be listed. Null means that
 * Express answers 304. Read `etag` before the records, so that it is never newer than the body.
 */
export function resolveChangedSince(
  response: Response,
  etag: string,
  { changesOnly }: ChangesQueryDto,
): Date | null {
  response.setHeader('ETag', etag);
  if (response.req.fresh) {
    return null;
  }
  const known = ETAG_PATTERN.exec(response.req.get('If-None-Match') ?? '');
  return changesOnly && known?.groups
    ? new Date(Number(known.groups.changedAtSeconds) * 1000 - MAX_CLOCK_SKEW_MS)
    : new Date(0);
}
