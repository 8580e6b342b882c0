import { getCyclicItem } from '../getCyclicItem';
import { createRandom } from '../random';
import { generateRetailers } from './generateRetailers';
import type { Colleague } from './people';
import type { SeedDistributor, Territory } from './territory';

const FIRST_NAMES = ['Ajith', 'Bala', 'Gopi', 'Kavitha', 'Naveen', 'Yusuf'];
const LAST_NAMES = ['Anbu', 'Durai', 'Mani', 'Rajan', 'Shankar', 'Velu'];
const CATEGORY_SHARES = [0.4, 0.3, 0.2, 0.1];

/** A small territory: one DD, one SD, one stockist, and a route and salesman for each area. */
export function generateTerritory(
  colleague: Colleague,
  colleagueIndex: number,
): Territory {
  const random = createRandom(`territory-${colleague.email}`);
  const codeNumber = (colleagueIndex + 2) * 100 + 1;

  const distributors = colleague.distributorNames.map(
    (name, index): SeedDistributor => {
      const isDirect = index === 0;
      const totalTarget =
        random.nextInteger(28, 42) * (isDirect ? 100_000 : 20_000);
      const targetValues = CATEGORY_SHARES.map((share) =>
        Math.round(totalTarget * share),
      );
      const creditLimit = totalTarget / 4;
      return {
        code: `${isDirect ? 'D' : 'S'}-${3000 + codeNumber + index}`,
        name,
        type: isDirect ? 'DD' : 'SD',
        creditLimit,
        outstanding: (creditLimit * random.nextInteger(20, 90)) / 100,
        targetValues,
        achievedValues: targetValues.map((value) =>
          Math.round((value * colleague.achievementPercent) / 100),
        ),
        orders: [
          {
            number: `SO-${21_000 + codeNumber + index}`,
            value: random.nextInteger(20, 95) * 1000,
            status: 'open',
            dayOffset: -random.nextInteger(1, 4),
          },
        ],
      };
    },
  );

  const salesmen = colleague.areas.map((_, index) => ({
    code: `SM-${codeNumber + index}`,
    name: `${random.pickItem(FIRST_NAMES)} ${random.pickItem(LAST_NAMES)}`,
    distributorCode: getCyclicItem(distributors, index).code,
  }));
  const routes = colleague.areas.map((area, index) => ({
    ...area,
    code: `RT-${codeNumber + index}`,
    distributorCode: getCyclicItem(salesmen, index).distributorCode,
    salesmanCode: getCyclicItem(salesmen, index).code,
    generatedRetailerCount: random.nextInteger(28, 40),
  }));
  const [firstArea] = colleague.areas;

  return {
    supervisor: colleague,
    distributors,
    salesmen,
    routes,
    retailers: generateRetailers(routes, codeNumber * 100 + 1),
    stockists: [
      {
        ...firstArea,
        code: `ST-${codeNumber}`,
        name: `${firstArea.name} Stock Point`,
        town: firstArea.name,
        stockValue: random.nextInteger(90, 480) * 1000,
        lastOrderDayOffset: -random.nextInteger(1, 12),
      },
    ],
  };
}
