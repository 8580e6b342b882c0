import { Any, type EntityManager } from 'typeorm';
import type { Distributor } from '../../distributors/distributor.entity.js';
import type { EventType } from '../../events/dto/event.dto.js';
import { publishEvent } from '../../events/publish-event.js';
import type { Route } from '../../routes/route.entity.js';
import { User } from '../../users/user.entity.js';

type AssignedEntity = typeof Distributor | typeof Route;

/** Returns the current supervisor's id for each distributor or route id. */
export async function findSupervisorIds(
  manager: EntityManager,
  entity: AssignedEntity,
  ids: string[],
): Promise<Map<string, string>> {
  const records = await manager.find<{ id: string; userId: string }>(entity, {
    select: { id: true, userId: true },
    where: { id: Any([...new Set(ids)]) },
  });
  return new Map(records.map(({ id, userId }) => [id, userId]));
}

/** Notifies the supervisors and their managers. Managers do not see credit. */
export async function notifySupervisors(
  manager: EntityManager,
  userIds: string[],
  eventTypes: EventType[],
): Promise<void> {
  const supervisors = await manager.find(User, {
    select: { id: true, managerId: true },
    where: { id: Any(userIds) },
  });
  const managerIds = supervisors.map(({ managerId }) => managerId);
  for (const type of eventTypes) {
    const recipientIds =
      type === 'credit' ? userIds : [...userIds, ...managerIds];
    await publishEvent(manager, recipientIds, { type });
  }
}

/** Notifies the supervisors to whom the distributors or routes are assigned. */
export async function notifyAssignees(
  manager: EntityManager,
  entity: AssignedEntity,
  ids: string[],
  eventTypes: EventType[],
): Promise<void> {
  const supervisorIds = await findSupervisorIds(manager, entity, ids);
  await notifySupervisors(manager, [...supervisorIds.values()], eventTypes);
}
