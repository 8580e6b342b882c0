import { IsDateRangeEnd } from '../../common/dto/date-range-query.dto.js';
import { PageQueryDto } from '../../common/dto/page-query.dto.js';
import {
  BusinessDateField,
  EnumField,
  UuidField,
} from '../../common/validation/field.decorators.js';
import { InsightType } from '../../insights/insight.entity.js';

const TEAM_FEED_TYPES = { Attendance: 'attendance', ...InsightType };

export class TeamFeedQueryDto extends PageQueryDto {
  /** Attendance or one insight type. Default: all. */
  @EnumField(TEAM_FEED_TYPES, 'TeamFeedType', { optional: true })
  type?: string;

  /** The first business date. */
  @BusinessDateField({ optional: true })
  from?: string;

  /** The last business date. */
  @IsDateRangeEnd()
  @BusinessDateField({ optional: true })
  to?: string;

  @UuidField({ optional: true })
  userId?: string;
}
