import { Any, type EntityManager } from 'typeorm';
import { isUuid } from '../../common/validation/is-uuid.js';
import { Distributor } from '../../distributors/distributor.entity.js';
import type { MasterRecord } from '../../masters/master-record.entity.js';
import { Route } from '../../routes/route.entity.js';
import { Salesman } from '../../salesmen/salesman.entity.js';
import { Store } from '../../stores/store.entity.js';
import { User, UserRole } from '../../users/user.entity.js';
import type { ReferenceType } from '../columns/column.js';

const MASTER_ENTITIES = {
  distributor: Distributor,
  salesman: Salesman,
  route: Route,
};

export async function findReferenceIds(
  manager: EntityManager,
  type: ReferenceType,
  keys: string[],
): Promise<Map<string, string>> {
  if (type === 'supervisor') {
    const users = await manager.find(User, {
      select: { id: true, email: true },
      where: { email: Any(keys), role: UserRole.Supervisor },
    });
    return new Map(users.map(({ email, id }) => [email, id]));
  }
  if (type === 'submission') {
    const stores = await manager.find(Store, {
      select: { submissionId: true },
      where: { submissionId: Any(keys.filter(isUuid)) },
    });
    return new Map(
      stores.map(({ submissionId }) => [submissionId, submissionId]),
    );
  }
  const records = await manager.find<MasterRecord>(MASTER_ENTITIES[type], {
    select: { id: true, codeKey: true },
    where: { codeKey: Any(keys) },
  });
  return new Map(records.map(({ codeKey, id }) => [codeKey, id]));
}
