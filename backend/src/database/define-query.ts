import type {
  EntityManager,
  EntityTarget,
  ObjectLiteral,
  SelectQueryBuilder,
} from 'typeorm';

export type Query<Row, Parameters extends unknown[]> = (
  manager: EntityManager,
  ...parameters: Parameters
) => Promise<Row[]>;

/**
 * For hot paths: builds the SQL on first use and returns raw rows, because building
 * a query and hydrating entities cost more than running it. Parameters are `$1`, `$2`, ...
 */
export function defineQuery<Row, Parameters extends unknown[]>(
  buildQuery: (manager: EntityManager) => SelectQueryBuilder<ObjectLiteral>,
): Query<Row, Parameters> {
  let sql: string | undefined;
  return (manager, ...parameters) => {
    sql ??= buildQuery(manager).getQuery();
    return manager.query<Row[]>(sql, parameters);
  };
}

/** Selects `properties` (default: all) under their property names, so that raw rows have the entity's shape. */
export function selectProperties<Entity extends ObjectLiteral>(
  manager: EntityManager,
  entity: EntityTarget<Entity>,
  alias: string,
  properties?: (keyof Entity & string)[],
): SelectQueryBuilder<Entity> {
  const repository = manager.getRepository(entity);
  const builder = repository.createQueryBuilder(alias).select([]);
  for (const property of properties ??
    repository.metadata.columns.map((column) => column.propertyName)) {
    builder.addSelect(`${alias}.${property}`, property);
  }
  return builder;
}
