import type { EntityManager } from 'typeorm';
import { restrictToEverAssigned } from '../assignments/restrict-to-ever-assigned.js';
import { ApiException } from '../common/errors/api.exception.js';
import { ErrorCode } from '../common/errors/error-code.js';
import { defineQuery, selectProperties } from '../database/define-query.js';
import type { MasterRecord } from '../masters/master-record.entity.js';
import { Retailer } from '../retailers/retailer.entity.js';
import { Route } from '../routes/route.entity.js';
import { Stockist } from '../stockists/stockist.entity.js';
import { PartyType } from './visit.entity.js';

export interface PartyReference {
  partyType: PartyType;
  partyId: string;
}

type PartyName = Pick<MasterRecord, 'id' | 'name'>;
type NameQueryParameters = [userId: string, partyIds: string[]];

const NAME_QUERIES = {
  [PartyType.Retailer]: defineQuery<PartyName, NameQueryParameters>((manager) =>
    restrictToEverAssigned(
      selectProperties(manager, Retailer, 'retailer', ['id', 'name'])
        .innerJoin(Route, 'route', 'route.id = retailer.routeId')
        .where('retailer.id = ANY($2)'),
      'route.userId',
    ),
  ),
  [PartyType.Stockist]: defineQuery<PartyName, NameQueryParameters>((manager) =>
    restrictToEverAssigned(
      selectProperties(manager, Stockist, 'stockist', ['id', 'name']).where(
        'stockist.id = ANY($2)',
      ),
      'stockist.userId',
    ),
  ),
};

/**
 * Returns a lookup that throws PARTY_NOT_FOUND for a party that was never assigned to the user.
 * A record captured offline stays valid after its party is reassigned or deactivated.
 */
export async function loadPartyNames(
  manager: EntityManager,
  userId: string,
  parties: PartyReference[],
): Promise<(party: PartyReference) => string> {
  const names = new Map<string, string>();
  for (const partyType of new Set(parties.map((party) => party.partyType))) {
    const ids = parties
      .filter((party) => party.partyType === partyType)
      .map(({ partyId }) => partyId);
    const rows = await NAME_QUERIES[partyType](manager, userId, ids);
    for (const { id, name } of rows) {
      names.set(`${partyType} ${id}`, name);
    }
  }

  return ({ partyType, partyId }) => {
    const name = names.get(`${partyType} ${partyId}`);
    if (name === undefined) {
      throw new ApiException(
        ErrorCode.PartyNotFound,
        `${partyType} ${partyId} was never assigned to the user`,
      );
    }
    return name;
  };
}
