import { Any, type EntityManager, type FindOptionsWhere } from 'typeorm';
import { normalizeCode } from '../../masters/normalize-code.js';
import { Target } from '../../targets/target.entity.js';

async function findStoredSpellings(
  manager: EntityManager,
  where: FindOptionsWhere<Target>,
): Promise<[key: string, spelling: string][]> {
  const rows = await manager
    .createQueryBuilder(Target, 'target')
    .select('target.categoryKey', 'key')
    .addSelect('min(target.category)', 'spelling')
    .where(where)
    .groupBy('target.categoryKey')
    .getRawMany<{ key: string; spelling: string }>();
  return rows.map(({ key, spelling }) => [key, spelling]);
}

/** Returns, by category key, the spelling that is stored or else the first one in `categories`. */
export async function findCategorySpellings(
  manager: EntityManager,
  categories: string[],
  distributorIds: string[],
): Promise<Map<string, string>> {
  const spellingsInFile = new Map(
    categories
      .toReversed()
      .map((category) => [normalizeCode(category), category]),
  );

  // The distributors' own rows are indexed; only a category new to them costs a table scan.
  const ownSpellings = new Map(
    await findStoredSpellings(manager, { distributorId: Any(distributorIds) }),
  );
  const remainingKeys = [...spellingsInFile.keys()].filter(
    (key) => !ownSpellings.has(key),
  );
  const otherSpellings =
    remainingKeys.length > 0
      ? await findStoredSpellings(manager, { categoryKey: Any(remainingKeys) })
      : [];

  return new Map([...spellingsInFile, ...otherSpellings, ...ownSpellings]);
}
