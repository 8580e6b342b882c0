export class RatioDto {
  numerator: number;
  denominator: number;
}

export class KpisDto {
  /** Achieved value of target value. */
  target: RatioDto;

  /** Assigned retailers with a done visit by their supervisor, of active assigned retailers. */
  coverage: RatioDto;

  /** Present days of working days so far. */
  attendance: RatioDto;

  /** Done visits of visits due. */
  planAdherence: RatioDto;

  /** Retailers with an order in the month, of active assigned retailers. Null unless the month is the current one. */
  retailersBilled: RatioDto | null;

  /** Productive calls of all salesman calls. */
  productiveCalls: RatioDto;
}

export class SupervisorKpisDto extends KpisDto {
  userId: string;
  name: string;
}

export class OverviewDto {
  month: string;
  regionName: string;
  region: KpisDto;

  /** The supervisor's own figures, or the total of the manager's direct reports. */
  own: KpisDto;

  /** The manager's direct reports by name. Empty for a supervisor. */
  supervisors: SupervisorKpisDto[];
}
