import { ApiProperty } from '@nestjs/swagger';
import { StockLevel } from '../../insights/insight.entity.js';
import { RetailerClass } from '../retailer.entity.js';

export class RetailerDto {
  id: string;
  code: string;
  name: string;
  routeId: string;
  address: string | null;
  channel: string | null;

  @ApiProperty({ enum: RetailerClass, enumName: 'RetailerClass' })
  class: RetailerClass;

  contactRole: string | null;
  lat: number | null;
  lng: number | null;
  lastOrderAt: Date | null;

  /** The user's latest done visit. A visit marked done on a later day counts at the end of its own date. */
  lastVisitedAt: Date | null;

  /** From the user's latest stock insight. */
  @ApiProperty({ enum: StockLevel, enumName: 'StockLevel', nullable: true })
  lastStockLevel: StockLevel | null;
}
