import type { SeedDistributor } from './territory';

/** Targets in red, amber and green for each type, one of zero, and one account over its limit. */
export const MAIN_DISTRIBUTORS: SeedDistributor[] = [
  {
    code: 'D-1042',
    name: 'Kaveri Agencies',
    type: 'DD',
    creditLimit: 50_000,
    outstanding: 60_000,
    targetValues: [700_000, 550_000, 350_000, 200_000],
    achievedValues: [245_000, 220_000, 266_000, 205_000],
    orders: [
      { number: 'SO-20931', value: 82_000, status: 'open', dayOffset: -2 },
      {
        number: 'SO-20874',
        value: 58_000,
        status: 'dispatched',
        dayOffset: -5,
      },
      {
        number: 'SO-20610',
        value: 47_500,
        status: 'delivered',
        dayOffset: -16,
      },
    ],
  },
  {
    code: 'D-1057',
    name: 'Marina Distributors',
    type: 'DD',
    creditLimit: 600_000,
    outstanding: 246_000,
    targetValues: [800_000, 650_000, 450_000, 300_000],
    achievedValues: [612_000, 441_000, 378_000, 186_000],
    orders: [
      {
        number: 'SO-20702',
        value: 164_000,
        status: 'delivered',
        dayOffset: -11,
      },
    ],
  },
  {
    code: 'D-1063',
    name: 'Palar Trading Co.',
    type: 'DD',
    creditLimit: 400_000,
    outstanding: 352_500,
    targetValues: [300_000, 240_000, 160_000, 100_000],
    achievedValues: [324_000, 251_000, 149_000, 107_000],
    orders: [
      { number: 'SO-20945', value: 118_000, status: 'open', dayOffset: -1 },
      { number: 'SO-20788', value: 36_000, status: 'cancelled', dayOffset: -8 },
    ],
  },
  {
    code: 'S-2011',
    name: 'Vaigai Enterprises',
    type: 'SD',
    creditLimit: 75_000,
    outstanding: 0,
    targetValues: [0, 0, 0, 0],
    achievedValues: [0, 0, 0, 0],
    orders: [],
  },
  {
    code: 'S-2018',
    name: 'Bhavani Traders',
    type: 'SD',
    creditLimit: 120_000,
    outstanding: 84_300,
    targetValues: [120_000, 90_000, 60_000, 30_000],
    achievedValues: [69_000, 52_500, 43_500, 18_000],
    orders: [
      {
        number: 'SO-20918',
        value: 24_600,
        status: 'dispatched',
        dayOffset: -3,
      },
    ],
  },
  {
    code: 'S-2024',
    name: 'Noyyal Marketing',
    type: 'SD',
    creditLimit: 100_000,
    outstanding: 41_750,
    targetValues: [100_000, 70_000, 50_000, 30_000],
    achievedValues: [88_000, 56_000, 45_000, 21_000],
    orders: [
      { number: 'SO-20952', value: 31_200, status: 'open', dayOffset: -1 },
    ],
  },
  {
    code: 'S-2036',
    name: 'Amaravathi Sales',
    type: 'SD',
    creditLimit: 80_000,
    outstanding: 12_500,
    targetValues: [60_000, 45_000, 30_000, 15_000],
    achievedValues: [67_500, 46_500, 33_000, 15_000],
    orders: [],
  },
];
