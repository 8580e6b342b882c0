import { EnumField } from '../../common/validation/field.decorators.js';
import { PhotoSize } from '../photo-files.js';

export class PhotoQueryDto {
  /** At most 1600 px (full, the default) or 320 px (thumbnail) on the long side. */
  @EnumField(PhotoSize, 'PhotoSize', { optional: true })
  size?: PhotoSize;
}
