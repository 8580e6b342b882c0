import { EnumField } from '../../common/validation/field.decorators.js';
import { ImportType } from '../import-type.js';

export class ImportParamsDto {
  @EnumField(ImportType, 'ImportType')
  type: ImportType;
}
