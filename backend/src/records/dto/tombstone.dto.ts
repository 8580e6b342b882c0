import { ApiProperty } from '@nestjs/swagger';

export class TombstoneDto {
  /** The key in the request path: the record's id, or the date for attendance. */
  id: string;

  @ApiProperty({ type: 'integer' })
  revision: number;

  deletedAt: Date;
}
