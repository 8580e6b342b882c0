export class SalesmanDto {
  id: string;
  code: string;
  name: string;
  distributorId: string;
  distributorName: string;

  /** The month that calls, productiveCalls and orderValue belong to. */
  month: string;
  calls: number;
  productiveCalls: number;
  orderValue: number;

  /** The time that the counters describe. Null, with zero counters, when the month has no activity report. */
  activityAsOf: Date | null;

  /** The latest activity in any month. */
  lastActiveAt: Date | null;
}
