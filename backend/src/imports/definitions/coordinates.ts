import type { Row } from '../columns/column.js';
import type { coordinateColumns } from '../columns/common-columns.js';
import type { ImportContext } from '../import-definition.js';

type CoordinatesRow = Row<typeof coordinateColumns>;

export function validateCoordinates(
  rows: CoordinatesRow[],
  context: ImportContext,
): void {
  for (const row of rows) {
    // Compares number, null (cleared) and undefined (absent).
    if (typeof row.lat !== typeof row.lng) {
      const missingName =
        typeof row.lat === 'number' || row.lng === undefined ? 'lng' : 'lat';
      context.rejectRow(
        row,
        missingName,
        'needs a value: give both lat and lng, or neither',
      );
    }
  }
}

/** Distributor systems write 0, 0 for an outlet that was never located. */
export function getCoordinates({
  lat,
  lng,
}: CoordinatesRow): Pick<CoordinatesRow, 'lat' | 'lng'> {
  return lat === 0 && lng === 0 ? { lat: null, lng: null } : { lat, lng };
}
