import { VisitDto } from '../../visits/dto/visit.dto.js';

/** A visit with its party's coordinates, for the distance between the fix and the store. */
export class TeamVisitDto extends VisitDto {
  partyLat: number | null;
  partyLng: number | null;
}
