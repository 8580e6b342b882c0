import type { Area, Supervisor } from './people';

export const CATEGORIES = ['Hair oil', 'Edible oil', 'Foods', 'Skin care'];

export interface SeedOrder {
  number: string;
  value: number;
  status: 'open' | 'dispatched' | 'delivered' | 'cancelled';
  dayOffset: number;
}

export interface SeedDistributor {
  code: string;
  name: string;
  type: 'DD' | 'SD';
  creditLimit: number;
  outstanding: number;
  /** This month's values, in the order of CATEGORIES. */
  targetValues: number[];
  achievedValues: number[];
  orders: SeedOrder[];
}

export interface SeedSalesman {
  code: string;
  name: string;
  distributorCode: string;
  inactiveDayCount?: number;
}

export interface SeedRoute extends Area {
  code: string;
  distributorCode: string;
  salesmanCode: string;
}

export interface SeedParty {
  code: string;
  name: string;
  lat: number | null;
  lng: number | null;
  lastOrderDayOffset: number | null;
}

export interface SeedRetailer extends SeedParty {
  routeCode: string;
  address: string;
  channel: string;
  class: 'A' | 'B' | 'C';
  contactRole: string;
}

export interface SeedStockist extends SeedParty {
  town: string;
  stockValue: number;
}

export interface Territory {
  supervisor: Supervisor;
  distributors: SeedDistributor[];
  salesmen: SeedSalesman[];
  routes: SeedRoute[];
  retailers: SeedRetailer[];
  stockists: SeedStockist[];
}
