import { DistributorSummaryDto } from '../../distributors/dto/distributor.dto.js';

export class CategoryTargetDto {
  category: string;
  targetValue: number;
  achievedValue: number;
}

/** One distributor's month, summed over its categories. */
export class TargetDto {
  distributor: DistributorSummaryDto;
  month: string;
  targetValue: number;
  achievedValue: number;

  /** The time that the sales figures describe. Null before the month's first achievements import. */
  achievedAsOf: Date | null;

  /** When a target or an achievement last changed. */
  updatedAt: Date;

  /** Largest target first. */
  categories: CategoryTargetDto[];
}
