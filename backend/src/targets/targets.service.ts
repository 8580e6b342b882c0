import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import { getCurrentMonth } from '../common/months.js';
import { AppConfig } from '../config/app-config.js';
import type { TargetsQueryDto } from './dto/targets-query.dto.js';
import type { TargetDto } from './dto/target.dto.js';
import { Target } from './target.entity.js';

/** Parameters: user id, month, distributor type or null. */
export const TARGETS_BY_DISTRIBUTOR_SQL = `
  SELECT
    json_build_object(
      'id', distributors.id,
      'code', distributors.code,
      'name', distributors.name,
      'type', distributors.type
    ) AS distributor,
    month,
    sum(target_value) AS "targetValue",
    sum(achieved_value) AS "achievedValue",
    max(achieved_as_of) AS "achievedAsOf",
    max(updated_at) AS "updatedAt",
    json_agg(
      json_build_object('category', category, 'targetValue', target_value, 'achievedValue', achieved_value)
      ORDER BY target_value DESC, category_key
    ) AS categories
  FROM targets
  JOIN distributors ON distributors.id = targets.distributor_id
  WHERE targets.user_id = $1 AND month = $2 AND ($3::text IS NULL OR distributors.type = $3)
  GROUP BY distributors.id, month
  ORDER BY distributors.name, distributors.id`;

@Injectable()
export class TargetsService {
  constructor(
    @InjectRepository(Target) private readonly targets: Repository<Target>,
    private readonly config: AppConfig,
  ) {}

  getTargets(userId: string, query: TargetsQueryDto): Promise<TargetDto[]> {
    const month = query.month ?? getCurrentMonth(this.config.company.timeZone);
    return this.targets.query(TARGETS_BY_DISTRIBUTOR_SQL, [
      userId,
      month,
      query.type ?? null,
    ]);
  }
}
