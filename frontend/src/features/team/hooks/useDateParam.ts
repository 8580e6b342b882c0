import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod/v3';
import type { BusinessDate } from '../../../utils/dates';

const dateSchema = z.string().date();

/** The URL's `date` parameter; undefined when it is absent or invalid. */
export function useDateParam(): BusinessDate | undefined {
  return dateSchema.safeParse(useLocalSearchParams().date).data;
}
