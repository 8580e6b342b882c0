import type { DataSource, ObjectType } from 'typeorm';

/** The column list for `json_to_recordset`. It has the stored types, so an amount is rounded before it is compared. */
export function declareProperties<Entity>(
  dataSource: DataSource,
  entity: ObjectType<Entity>,
  properties: string[],
): string {
  const { columns } = dataSource.getMetadata(entity);
  return properties
    .flatMap((name) => columns.filter((column) => column.propertyName === name))
    .map((column) => {
      const type = dataSource.driver.normalizeType(column);
      const modifier = column.scale
        ? `(${column.precision}, ${column.scale})`
        : '';
      return `"${column.propertyName}" ${type}${modifier}${column.isArray ? '[]' : ''}`;
    })
    .join(', ');
}
