import { useLocalSearchParams } from 'expo-router';
import type { z } from 'zod/v3';

import { useToday } from '../../../domain/clock/useToday';
import type { BusinessDate } from '../../../utils/dates';
import { planParamsSchema } from '../lib/planParams';

interface PlanParams extends z.infer<typeof planParamsSchema> {
  /** Without a parameter this is today, and changes at midnight. */
  date: BusinessDate;
  /** `date`, or today when `date` has passed. */
  plannableDate: BusinessDate;
}

export function usePlanParams(): PlanParams {
  const today = useToday();
  const { date = today, ...params } = planParamsSchema.parse(
    useLocalSearchParams(),
  );
  return { ...params, date, plannableDate: date < today ? today : date };
}
