import { z } from 'zod/v3';
import { storeText } from '../../../locales/stores';
import { INPUT_LIMITS } from '../../../services/api/inputLimits';
import { createRecordId } from '../../../services/sync/createRecordId';
import type { StoreFields } from '../../../services/sync/recordTypes';
import type { Timestamp } from '../../../utils/dates';
import { countCharacters } from '../../../utils/text';

const pinSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  /** Null for a pin placed by hand. */
  accuracyMeters: z.number().nullable(),
  isMocked: z.boolean().nullable(),
});

/** The shape of an unfinished form. */
export const storeDraftSchema = z.object({
  id: z.string(),
  name: z.string(),
  ownerLabel: z.string(),
  channel: z.string(),
  address: z.string(),
  pin: pinSchema.nullable(),
  routeId: z.string().nullable(),
  /** While false, `routeId` follows the route nearest to the pin. */
  isRouteChosen: z.boolean(),
  photos: z.object({
    photoIds: z.array(z.string()),
    keptPhotoIds: z.array(z.string()),
  }),
});

function createOptionalTextSchema({
  maxLength,
}: {
  maxLength: number;
}): z.ZodType<string> {
  return z
    .string()
    .trim()
    .refine(
      (text) => countCharacters(text) <= maxLength,
      storeText.form.tooLong(maxLength),
    );
}

function isNameLengthValid(name: string): boolean {
  const { minLength, maxLength } = INPUT_LIMITS.storeName;
  return (
    countCharacters(name) >= minLength && countCharacters(name) <= maxLength
  );
}

export const storeFormSchema = storeDraftSchema.extend({
  name: z
    .string()
    .trim()
    .refine(
      isNameLengthValid,
      storeText.form.nameLength(
        INPUT_LIMITS.storeName.minLength,
        INPUT_LIMITS.storeName.maxLength,
      ),
    ),
  ownerLabel: createOptionalTextSchema(INPUT_LIMITS.storeOwnerLabel),
  channel: createOptionalTextSchema(INPUT_LIMITS.storeChannel),
  address: createOptionalTextSchema(INPUT_LIMITS.storeAddress),
  pin: pinSchema
    .nullable()
    .pipe(z.object(pinSchema.shape, { message: storeText.pin.required })),
  routeId: z
    .string()
    .nullable()
    .pipe(z.string({ message: storeText.form.routeRequired })),
});

export type StorePin = z.infer<typeof pinSchema>;
export type StoreFormValues = z.input<typeof storeFormSchema>;
export type ValidStoreValues = z.output<typeof storeFormSchema>;

export function createEmptyStoreValues(): StoreFormValues {
  return {
    id: createRecordId(),
    name: '',
    ownerLabel: '',
    channel: '',
    address: '',
    pin: null,
    routeId: null,
    isRouteChosen: false,
    photos: { photoIds: [], keptPhotoIds: [] },
  };
}

/** False when `values` holds only the automatic GPS pin and nearest route. */
export function hasUserInput(values: StoreFormValues): boolean {
  const { name, ownerLabel, channel, address, pin, isRouteChosen, photos } =
    values;
  return (
    [name, ownerLabel, channel, address].some((text) => text.trim() !== '') ||
    pin?.accuracyMeters === null ||
    isRouteChosen ||
    photos.photoIds.length > 0
  );
}

export function toStoreFormValues(store: StoreFields): StoreFormValues {
  const { id, name, ownerLabel, channel, address, routeId } = store;
  const { lat, lng, accuracyMeters, isMocked, photoIds, keptPhotoIds } = store;
  return {
    id,
    name,
    ownerLabel,
    channel,
    address,
    routeId,
    isRouteChosen: true,
    pin: { lat, lng, accuracyMeters, isMocked },
    photos: { photoIds, keptPhotoIds },
  };
}

export function toStoreFields(
  values: ValidStoreValues,
  createdAt: Timestamp,
): StoreFields {
  const { id, name, ownerLabel, channel, address, routeId, pin, photos } =
    values;
  return {
    id,
    name,
    ownerLabel,
    channel,
    address,
    routeId,
    createdAt,
    ...pin,
    ...photos,
  };
}
