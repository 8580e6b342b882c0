import { DefaultNamingStrategy, type Table } from 'typeorm';

function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** snake_case columns, and keys and indexes named the way PostgreSQL names them. */
export class SnakeCaseNamingStrategy extends DefaultNamingStrategy {
  override columnName(propertyName: string, customName?: string): string {
    return customName ?? toSnakeCase(propertyName);
  }

  override joinColumnName(
    relationName: string,
    referencedColumnName: string,
  ): string {
    return toSnakeCase(`${relationName}_${referencedColumnName}`);
  }

  override primaryKeyName(table: Table | string): string {
    return this.buildName(table, [], 'pkey');
  }

  override foreignKeyName(
    table: Table | string,
    columnNames: string[],
  ): string {
    return this.buildName(table, columnNames, 'fkey');
  }

  override uniqueConstraintName(
    table: Table | string,
    columnNames: string[],
  ): string {
    return this.buildName(table, columnNames, 'key');
  }

  override indexName(table: Table | string, columnNames: string[]): string {
    return this.buildName(table, columnNames, 'idx');
  }

  private buildName(
    table: Table | string,
    columnNames: string[],
    suffix: string,
  ): string {
    return [this.getTableName(table), ...columnNames, suffix].join('_');
  }
}
