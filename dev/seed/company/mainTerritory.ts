import { getCyclicItem } from '../getCyclicItem';
import { generateRetailers } from './generateRetailers';
import { MAIN_DISTRIBUTORS } from './mainDistributors';
import { NAMED_RETAILERS } from './namedRetailers';
import { MAIN_SUPERVISOR } from './people';
import type { SeedSalesman, Territory } from './territory';

const SALESMEN: SeedSalesman[] = [
  { code: 'SM-101', name: 'Karthik Raja', distributorCode: 'D-1042' },
  { code: 'SM-102', name: 'Imran Basha', distributorCode: 'D-1057' },
  { code: 'SM-103', name: 'Vignesh Mohan', distributorCode: 'D-1063' },
  {
    code: 'SM-104',
    name: 'Suresh Pandian',
    distributorCode: 'D-1042',
    inactiveDayCount: 5,
  },
  { code: 'SM-105', name: 'Anitha Selvam', distributorCode: 'D-1057' },
  { code: 'SM-106', name: 'Prakash Doss', distributorCode: 'S-2018' },
  { code: 'SM-107', name: 'Dinesh Kannan', distributorCode: 'S-2024' },
  { code: 'SM-108', name: 'Revathi Sekar', distributorCode: 'S-2036' },
];

const AREAS: [
  name: string,
  lat: number,
  lng: number,
  generatedRetailerCount: number,
][] = [
  ['Adyar Market', 13.0045, 80.2485, 32],
  ['Besant Nagar', 12.9985, 80.266, 35],
  ['Thiruvanmiyur', 12.983, 80.2585, 37],
  ['Kotturpuram', 13.019, 80.2415, 26],
  ['Mandaveli', 13.0265, 80.2625, 31],
  ['Mylapore Tank', 13.0355, 80.2695, 41],
  ['Alwarpet', 13.0365, 80.2525, 28],
  ['Saidapet Bazaar', 13.0215, 80.2235, 39],
  ['Guindy', 13.0075, 80.2085, 27],
  ['Velachery', 12.979, 80.2205, 37],
  ['Taramani', 12.9805, 80.2415, 24],
  ['Perungudi', 12.9585, 80.2435, 30],
];

const ROUTES = AREAS.map(([name, lat, lng, generatedRetailerCount], index) => {
  const salesman = getCyclicItem(SALESMEN, index);
  return {
    code: `RT-${101 + index}`,
    name,
    lat,
    lng,
    distributorCode: salesman.distributorCode,
    salesmanCode: salesman.code,
    generatedRetailerCount,
  };
});

const STOCKISTS = [
  { name: 'Velan Stockists', town: 'Adyar', stockValue: 486_000 },
  { name: 'Elliot Wholesale', town: 'Besant Nagar', stockValue: 212_500 },
  { name: 'Marundeeswarar Depot', town: 'Thiruvanmiyur', stockValue: 338_000 },
  { name: 'Riverside Stock Point', town: 'Kotturpuram', stockValue: 94_750 },
  { name: 'Santhome Supplies', town: 'Mandaveli', stockValue: 157_200 },
  { name: 'Kapali Wholesale', town: 'Mylapore', stockValue: 621_400 },
  { name: 'Eldams Trade Centre', town: 'Alwarpet', stockValue: 273_900 },
  { name: 'Jones Road Depot', town: 'Saidapet', stockValue: 48_300 },
];

/** The territory of the supervisor test login: 12 routes and 400 retailers. */
export const MAIN_TERRITORY: Territory = {
  supervisor: MAIN_SUPERVISOR,
  distributors: MAIN_DISTRIBUTORS,
  salesmen: SALESMEN,
  routes: ROUTES,
  retailers: [...NAMED_RETAILERS, ...generateRetailers(ROUTES, 10_101)],
  stockists: STOCKISTS.map((stockist, index) => ({
    ...stockist,
    code: `ST-${101 + index}`,
    lat: getCyclicItem(ROUTES, index).lat,
    lng: getCyclicItem(ROUTES, index).lng,
    lastOrderDayOffset: -(2 + index * 5),
  })),
};
