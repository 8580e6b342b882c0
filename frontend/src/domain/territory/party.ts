import type { RetailerDto, StockistDto } from '../../services/api/generatedApi';

export type PartyType = 'retailer' | 'stockist';

/** A retailer or a stockist, as the target of a visit. */
export interface Party {
  type: PartyType;
  id: string;
  code: string;
  name: string;
  /** A retailer's address or a stockist's town. */
  address: string | null;
  lat: number | null;
  lng: number | null;
  /** Null for a stockist. */
  retailer: RetailerDto | null;
}

export function toRetailerParty(retailer: RetailerDto): Party {
  const { id, code, name, address, lat, lng } = retailer;
  return { type: 'retailer', id, code, name, address, lat, lng, retailer };
}

export function toStockistParty(stockist: StockistDto): Party {
  const { id, code, name, town: address, lat, lng } = stockist;
  return {
    type: 'stockist',
    id,
    code,
    name,
    address,
    lat,
    lng,
    retailer: null,
  };
}
