import { ApiProperty } from '@nestjs/swagger';
import { DistributorType } from '../distributor.entity.js';
import { OrderStatus } from '../order.entity.js';

export class OrderDto {
  id: string;
  distributorId: string;
  number: string;
  value: number;

  @ApiProperty({ enum: OrderStatus, enumName: 'OrderStatus' })
  status: OrderStatus;

  @ApiProperty({ format: 'date' })
  date: string;
}

export class DistributorSummaryDto {
  id: string;
  code: string;
  name: string;

  @ApiProperty({ enum: DistributorType, enumName: 'DistributorType' })
  type: DistributorType;
}

export class DistributorDto extends DistributorSummaryDto {
  creditLimit: number;
  outstanding: number;

  /** The time that creditLimit and outstanding describe. Null before the first credit import. */
  creditAsOf: Date | null;

  /** Orders with status open or dispatched, newest first. */
  openOrders: OrderDto[];
}
