export class RouteDto {
  id: string;
  userId: string;
  code: string;
  name: string;
  distributorId: string | null;
  salesmanId: string | null;
  salesmanName: string | null;

  /** The route's active retailers. Absent only with omitRetailerIds. */
  retailerIds?: string[];
}
