import type { IconName } from '../../components/Icon';
import { insightText } from '../../locales/insights';
import type { InsightType, StockLevel } from '../../services/api/generatedApi';
import type { Tone } from '../../theme/themes';

export const INSIGHT_TYPES = [
  'feedback',
  'competitor',
  'stock',
  'other',
] as const satisfies InsightType[];

export const STOCK_LEVELS = [
  'out',
  'low',
  'ok',
] as const satisfies StockLevel[];

export const INSIGHT_ICONS: Record<InsightType, IconName> = {
  feedback: 'chatbubble-outline',
  competitor: 'flag-outline',
  stock: 'cube-outline',
  other: 'ellipsis-horizontal',
};

const TONES: Record<InsightType | StockLevel, Tone> = {
  feedback: 'info',
  competitor: 'accent',
  stock: 'neutral',
  other: 'neutral',
  out: 'danger',
  low: 'warning',
  ok: 'success',
};

export interface InsightAppearance {
  label: string;
  /** For a pill, beside `icon`. */
  shortLabel: string;
  tone: Tone;
  icon: IconName;
}

export function getInsightAppearance({
  type,
  stockLevel,
}: {
  type: InsightType;
  stockLevel: StockLevel | null;
}): InsightAppearance {
  return {
    label: stockLevel
      ? insightText.stockReports[stockLevel]
      : insightText.types[type],
    shortLabel: stockLevel
      ? insightText.stockLevels[stockLevel]
      : insightText.shortTypes[type],
    tone: TONES[stockLevel ?? type],
    icon: INSIGHT_ICONS[type],
  };
}
