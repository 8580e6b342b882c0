import { BooleanField } from '../../common/validation/field.decorators.js';

export class RoutesQueryDto {
  /** For a client that has the retailers, which carry their routeId. */
  @BooleanField({ optional: true })
  omitRetailerIds?: boolean;
}
