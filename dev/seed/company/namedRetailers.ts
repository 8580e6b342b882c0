import type { SeedRetailer } from './territory';

const DEFAULTS = {
  routeCode: 'RT-101',
  channel: 'Kirana',
  class: 'C',
  contactRole: 'Owner',
  lat: null,
  lng: null,
  lastOrderDayOffset: -4,
} satisfies Partial<SeedRetailer>;

const RETAILERS: (Partial<SeedRetailer> &
  Pick<SeedRetailer, 'name' | 'address'>)[] = [
  {
    name: 'Lakshmi Provisions',
    address: '22 Lattice Bridge Road, Adyar',
    class: 'A',
    lat: 13.0032,
    lng: 80.2562,
    lastOrderDayOffset: -2,
  },
  {
    name: 'Anand Super Mart',
    address: '5 Sardar Patel Road, Adyar',
    channel: 'Supermarket',
    class: 'A',
    contactRole: 'Manager',
    lat: 13.0071,
    lng: 80.2459,
    lastOrderDayOffset: -1,
  },
  {
    name: 'New Star Bakery',
    address: '61 Gandhi Nagar 4th Main Road, Adyar',
    channel: 'Bakery',
    lat: 13.0112,
    lng: 80.2536,
  },
  {
    name: 'Green Cross Chemist',
    address: '9 Indira Nagar 1st Avenue, Adyar',
    channel: 'Chemist',
    class: 'B',
    contactRole: 'Pharmacist',
    lat: 12.9991,
    lng: 80.2541,
    lastOrderDayOffset: -40,
  },
  {
    name: 'Selvi General Stores',
    address: '14 Canal Bank Road, Adyar',
    class: 'B',
    lat: 12.9948,
    lng: 80.2487,
    lastOrderDayOffset: -6,
  },
  {
    name: 'Daily Fresh',
    address: '3 Kalakshetra Road, Adyar',
    channel: 'Convenience',
    lat: 12.9871,
    lng: 80.2598,
    lastOrderDayOffset: null,
  },

  // Two shops at one coordinate.
  {
    name: 'Kumar Tea Stall',
    address: 'Shop 1, Depot Complex, Adyar',
    channel: 'Convenience',
    lat: 12.9982,
    lng: 80.2565,
  },
  {
    name: 'Hilltop Mart',
    address: 'Shop 2, Depot Complex, Adyar',
    class: 'B',
    lat: 12.9982,
    lng: 80.2565,
  },

  // A name in Tamil, and one of 80 characters.
  {
    name: 'முருகன் மளிகைக் கடை',
    address: '18 Kasturba Nagar 3rd Cross Street, Adyar',
    class: 'B',
    lat: 13.0024,
    lng: 80.2519,
  },
  {
    name: 'Sri Raja Rajeswari Wholesale and Retail Provisions, Fancy Goods and Oil Merchant',
    address:
      'Old No. 112, New No. 247, Ground Floor, Padmanabha Nagar 5th Street, Adyar',
    channel: 'Wholesale',
    class: 'A',
    contactRole: 'Partner',
    lat: 13.0016,
    lng: 80.2603,
  },

  // No coordinates.
  { name: 'Babu Petty Shop', address: 'Near the bus depot, Adyar' },
  {
    name: 'Ibrahim Cool Bar',
    address: 'Beach Road, Besant Nagar',
    routeCode: 'RT-102',
  },
  {
    name: 'Yamuna Fancy Store',
    address: 'East Mada Street, Thiruvanmiyur',
    routeCode: 'RT-103',
  },
];

/** Retailers that tests and screenshots refer to, with codes from R-10001. */
export const NAMED_RETAILERS: SeedRetailer[] = RETAILERS.map(
  (retailer, index) => ({
    ...DEFAULTS,
    ...retailer,
    code: `R-${10_001 + index}`,
  }),
);
