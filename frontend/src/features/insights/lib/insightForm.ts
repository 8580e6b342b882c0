import { z } from 'zod/v3';
import {
  INSIGHT_TYPES,
  STOCK_LEVELS,
} from '../../../domain/insights/insightAppearance';
import { insightText } from '../../../locales/insights';
import { INPUT_LIMITS } from '../../../services/api/inputLimits';
import { createRecordId } from '../../../services/sync/createRecordId';
import type {
  FixFields,
  InsightFields,
} from '../../../services/sync/recordTypes';
import { countCharacters } from '../../../utils/text';

const { minLength, maxLength } = INPUT_LIMITS.insightText;

/** The shape of the form's values, complete or not. */
export const insightDraftSchema = z.object({
  id: z.string(),
  type: z.enum(INSIGHT_TYPES),
  stockLevel: z.enum(STOCK_LEVELS).nullable(),
  retailer: z
    .object({ id: z.string(), name: z.string().nullable() })
    .nullable(),
  text: z.string(),
  photos: z.object({
    photoIds: z.array(z.string()),
    keptPhotoIds: z.array(z.string()),
  }),
});

export const insightFormSchema = insightDraftSchema
  .refine(({ type, stockLevel }) => type !== 'stock' || stockLevel !== null, {
    path: ['stockLevel'],
    message: insightText.form.stockLevelMissing,
  })
  .refine(({ text }) => countCharacters(text) >= minLength, {
    path: ['text'],
    message: insightText.form.textTooShort(minLength),
  })
  .refine(({ text }) => countCharacters(text) <= maxLength, {
    path: ['text'],
    message: insightText.form.textTooLong(maxLength),
  });

export type InsightFormValues = z.infer<typeof insightDraftSchema>;

export function createEmptyValues(
  retailerId: string | undefined,
): InsightFormValues {
  return {
    id: createRecordId(),
    type: 'feedback',
    stockLevel: null,
    retailer: retailerId ? { id: retailerId, name: null } : null,
    text: '',
    photos: { photoIds: [], keptPhotoIds: [] },
  };
}

export function toFormValues(insight: InsightFields): InsightFormValues {
  const {
    id,
    type,
    stockLevel,
    retailerId,
    retailerName,
    text,
    photoIds,
    keptPhotoIds,
  } = insight;
  return {
    id,
    type,
    stockLevel,
    retailer: retailerId ? { id: retailerId, name: retailerName } : null,
    text,
    photos: { photoIds, keptPhotoIds },
  };
}

export function toEditableFields(
  values: InsightFormValues,
): Omit<InsightFields, keyof FixFields | 'createdAt' | 'retailerName'> {
  return {
    id: values.id,
    type: values.type,
    stockLevel: values.type === 'stock' ? values.stockLevel : null,
    retailerId: values.retailer?.id ?? null,
    text: values.text.trim(),
    ...values.photos,
  };
}

/** A draft without text or photos is not restored. */
export function hasUserInput({ text, photos }: InsightFormValues): boolean {
  return text.trim() !== '' || photos.photoIds.length > 0;
}
