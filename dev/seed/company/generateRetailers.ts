import { getCyclicItem } from '../getCyclicItem';
import { createRandom, type Random } from '../random';
import type { SeedRetailer, SeedRoute } from './territory';

const NAME_PREFIXES =
  `Aavin Corner, Abirami, Al Ameen, Amudha, Annai, Annapoorna,
  Arasu, Arul, Ayyanar, Balaji, Bharath, Bismi, Chandra, City, Crescent, Deepam,
  Devi, Everest, Ganesh, Gokul, Golden, Guru, Janatha, Jaya, Jothi, Kamatchi,
  Kannan, Karpagam, Kasi, Kumaran, Lucky, Madha, Mahaveer, Malar, Meenakshi,
  Metro, Murugan, Muthu, Nandhini, National, Nellai, Padma, Ponni, Rajam, Rani,
  Royal, Sakthi, Saravana, Shanthi, Sivasakthi, Sri Venkateswara, St. Antony,
  Sundaram, Surya, Thangam, Thirumalai, Udhayam, Vasantham, Vetri, Vinayaga`.split(
    /,\s+/,
  );

const SHOP_KINDS = [
  { suffix: 'Stores', channel: 'Kirana', contactRole: 'Owner' },
  { suffix: 'Provision Store', channel: 'Kirana', contactRole: 'Owner' },
  { suffix: 'General Stores', channel: 'Kirana', contactRole: 'Owner' },
  { suffix: 'Maligai', channel: 'Kirana', contactRole: 'Owner' },
  { suffix: 'Traders', channel: 'Wholesale', contactRole: 'Partner' },
  { suffix: 'Supermarket', channel: 'Supermarket', contactRole: 'Manager' },
  { suffix: 'Mini Mart', channel: 'Convenience', contactRole: 'Manager' },
  { suffix: 'Medicals', channel: 'Chemist', contactRole: 'Pharmacist' },
  { suffix: 'Bakes & Sweets', channel: 'Bakery', contactRole: 'Owner' },
];

const STREET_NAMES = [
  'Main Road',
  'Bazaar Street',
  'Station Road',
  '1st Avenue',
  '2nd Cross Street',
  'Gandhi Road',
  'Kamarajar Salai',
  'Pillaiyar Koil Street',
  'Tank Bund Road',
  'School Road',
];

const STREETS_PER_ROUTE = 4;
/** About 450 m. */
const STREET_RADIUS_DEGREES = 0.004;

function generateLocation(
  route: SeedRoute,
  streetIndex: number,
  random: Random,
): { lat: number; lng: number } {
  const angle = (streetIndex / STREETS_PER_ROUTE) * Math.PI + 0.3;
  const distance = random.nextFloat(-1, 1) * STREET_RADIUS_DEGREES;
  const addJitter = (degrees: number): number =>
    Number((degrees + random.nextFloat(-0.0004, 0.0004)).toFixed(6));
  return {
    lat: addJitter(route.lat + distance * Math.sin(angle)),
    lng: addJitter(route.lng + distance * Math.cos(angle)),
  };
}

/** Distinctly named shops along a few streets through the centre of each route. */
export function generateRetailers(
  routes: (SeedRoute & { generatedRetailerCount: number })[],
  firstCodeNumber: number,
): SeedRetailer[] {
  const random = createRandom(`retailers-${firstCodeNumber}`);
  const retailerRoutes = routes.flatMap((route) => {
    const streetNames = random.pickItems(STREET_NAMES, STREETS_PER_ROUTE);
    return Array.from({ length: route.generatedRetailerCount }, () => ({
      route,
      streetNames,
    }));
  });
  const shops = random.pickItems(
    NAME_PREFIXES.flatMap((prefix) =>
      SHOP_KINDS.map(({ suffix, ...kind }) => ({
        ...kind,
        name: `${prefix} ${suffix}`,
      })),
    ),
    retailerRoutes.length,
  );

  return retailerRoutes.map(({ route, streetNames }, index) => {
    const streetIndex = index % STREETS_PER_ROUTE;
    const maxOrderAgeDays = random.nextBoolean(0.7) ? 7 : 55;
    return {
      ...getCyclicItem(shops, index),
      ...generateLocation(route, streetIndex, random),
      code: `R-${firstCodeNumber + index}`,
      routeCode: route.code,
      address: `${random.nextInteger(1, 180)} ${getCyclicItem(streetNames, streetIndex)}, ${route.name}`,
      class: random.pickItem(['A', 'B', 'B', 'C', 'C', 'C'] as const),
      lastOrderDayOffset: random.nextBoolean(0.04)
        ? null
        : -random.nextInteger(1, maxOrderAgeDays),
    };
  });
}
