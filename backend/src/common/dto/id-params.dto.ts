import { UuidField } from '../validation/field.decorators.js';

export class IdParamsDto {
  @UuidField()
  id: string;
}
