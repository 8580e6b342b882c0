import type { EntityManager } from 'typeorm';
import { ApiException } from '../common/errors/api.exception.js';
import { ErrorCode } from '../common/errors/error-code.js';
import {
  defineQuery,
  type Query,
  selectProperties,
} from '../database/define-query.js';
import type { MasterRecord } from '../masters/master-record.entity.js';
import { Retailer } from '../retailers/retailer.entity.js';
import { Stockist } from '../stockists/stockist.entity.js';
import { PartyType } from './visit.entity.js';

export interface PartyReference {
  partyType: PartyType;
  partyId: string;
}

function defineNameQuery(
  entity: typeof Retailer | typeof Stockist,
): Query<Pick<MasterRecord, 'id' | 'name'>, [ids: string[]]> {
  return defineQuery((manager) =>
    selectProperties<MasterRecord>(manager, entity, 'party', [
      'id',
      'name',
    ]).where('party.id = ANY($1)'),
  );
}

const NAME_QUERIES = {
  [PartyType.Retailer]: defineNameQuery(Retailer),
  [PartyType.Stockist]: defineNameQuery(Stockist),
};

/**
 * Returns a lookup that throws PARTY_NOT_FOUND for an unknown party. It ignores the
 * territory: a record captured offline stays valid after its party is reassigned or deactivated.
 */
export async function loadPartyNames(
  manager: EntityManager,
  parties: PartyReference[],
): Promise<(party: PartyReference) => string> {
  const names = new Map<string, string>();
  for (const partyType of new Set(parties.map((party) => party.partyType))) {
    const ids = parties
      .filter((party) => party.partyType === partyType)
      .map(({ partyId }) => partyId);
    for (const { id, name } of await NAME_QUERIES[partyType](manager, ids)) {
      names.set(`${partyType} ${id}`, name);
    }
  }

  return ({ partyType, partyId }) => {
    const name = names.get(`${partyType} ${partyId}`);
    if (name === undefined) {
      throw new ApiException(
        ErrorCode.PartyNotFound,
        `${partyType} ${partyId} does not exist`,
      );
    }
    return name;
  };
}
