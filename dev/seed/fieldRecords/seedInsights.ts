import type { SaveInsightDto } from '../../../frontend/src/services/api/generatedApi';
import { NAMED_RETAILERS } from '../company/namedRetailers';
import { COLLEAGUES } from '../company/people';
import { getCyclicItem } from '../getCyclicItem';
import { toFormData } from '../seedApi';
import { drawShelfPhoto } from './drawPhotos';
import { createFix, type FieldSession, getByName } from './fieldSession';

type InsightContent = Pick<SaveInsightDto, 'type' | 'text' | 'stockLevel'> & {
  photoCount?: number;
};

export interface SeedInsight extends InsightContent {
  retailerName?: string;
  dayOffset: number;
  minuteOfDay: number;
}

const SHELF_FILL_RATIOS = { out: 0.3, low: 0.6, ok: 1 };

const CONTENTS: InsightContent[] = [
  {
    type: 'competitor',
    text: 'A rival brand is paying for the front shelf for the next two months.',
    photoCount: 1,
  },
  {
    type: 'competitor',
    text: 'A local sunflower oil has launched at ₹12 below our 1 litre pouch.',
  },
  {
    type: 'competitor',
    text: 'The rival distributor now gives 21 days of credit on orders above ₹5,000.',
  },
  {
    type: 'feedback',
    text: 'Customers like the new flip cap. The owner asks for a counter display.',
  },
  {
    type: 'feedback',
    text: 'The last two deliveries came a day late. Prefers a morning slot.',
  },
  {
    type: 'feedback',
    text: 'The credit note for damaged cartons is still pending after three weeks.',
  },
  {
    type: 'stock',
    stockLevel: 'out',
    text: 'No 500 g oats since the weekend. Two cases ordered.',
    photoCount: 1,
  },
  {
    type: 'stock',
    stockLevel: 'low',
    text: 'Body lotion will last about three more days.',
  },
  {
    type: 'stock',
    stockLevel: 'ok',
    text: 'Full range on the shelf, with fresh dates at the back.',
    photoCount: 1,
  },
  {
    type: 'other',
    text: 'Road work outside the shop. The van has to unload at the corner.',
  },
];

export const MAIN_INSIGHTS: SeedInsight[] = [
  {
    type: 'stock',
    stockLevel: 'low',
    retailerName: 'Lakshmi Provisions',
    text: 'Only four 200 ml bottles left. Wants a delivery before Sunday.',
    photoCount: 2,
    dayOffset: -1,
    minuteOfDay: 17 * 60 + 12,
  },
  {
    type: 'other',
    text: 'The temple festival starts next week. Shops near the tank expect twice the usual crowd.',
    dayOffset: -3,
    minuteOfDay: 16 * 60 + 40,
  },
  {
    type: 'stock',
    stockLevel: 'out',
    retailerName: 'Selvi General Stores',
    text: '200 ml hair oil sold out.',
    photoCount: 1,
    dayOffset: -7,
    minuteOfDay: 12 * 60 + 15,
  },
  {
    type: 'competitor',
    retailerName: 'Selvi General Stores',
    text: 'Buy 10 get 2 on sachets.',
    photoCount: 3,
    dayOffset: -14,
    minuteOfDay: 11 * 60 + 38,
  },
];

/** One insight for each day, no two with the same text. Today's is before 11:20. */
export function generateInsights(
  { territory, random }: FieldSession,
  dayOffsets: number[],
): SeedInsight[] {
  const retailers = territory.retailers.filter(
    (retailer) => !NAMED_RETAILERS.includes(retailer),
  );
  const colleagueIndex = COLLEAGUES.findIndex(
    ({ email }) => email === territory.supervisor.email,
  );
  // Each colleague starts at another index, so today's Team Feed repeats no text.
  const startIndex = 2 * Math.max(colleagueIndex, 0);
  return dayOffsets.map((dayOffset, index) => ({
    ...getCyclicItem(CONTENTS, startIndex + index),
    retailerName: random.pickItem(retailers).name,
    dayOffset,
    minuteOfDay: random.nextInteger(10 * 60, (dayOffset === 0 ? 11 : 16) * 60),
  }));
}

export async function saveInsights(
  session: FieldSession,
  insights: SeedInsight[],
): Promise<void> {
  const { sendRequest, calendar, random, parties } = session;
  for (const {
    retailerName,
    dayOffset,
    minuteOfDay,
    photoCount = 0,
    ...content
  } of insights) {
    const retailer = retailerName ? getByName(parties, retailerName) : null;
    const fillRatio = SHELF_FILL_RATIOS[content.stockLevel ?? 'ok'];
    const insight: SaveInsightDto = {
      ...content,
      ...createFix(retailer ?? {}, random),
      id: random.nextUuid(),
      baseRevision: 0,
      retailerId: retailer?.id,
      createdAt: calendar.getTime(dayOffset, minuteOfDay),
      photos: await Promise.all(
        Array.from({ length: photoCount }, () =>
          drawShelfPhoto(fillRatio, random),
        ),
      ),
    };
    await sendRequest('POST', '/insights', toFormData(insight));
  }
}
