// The server enforces the same limits. inputLimits.test.ts compares them with openapi.json.

/** Lengths are in code points of the trimmed text. */
export const INPUT_LIMITS = {
  insightText: { minLength: 5, maxLength: 1000 },
  skipReason: { minLength: 3, maxLength: 200 },
  storeName: { minLength: 3, maxLength: 80 },
  storeOwnerLabel: { minLength: 0, maxLength: 60 },
  storeChannel: { minLength: 0, maxLength: 60 },
  storeAddress: { minLength: 0, maxLength: 300 },
  password: { minLength: 8, maxLength: 72 },
} as const;

export const MAX_VISITS_PER_DAY = 30;
export const MAX_VISITS_PER_REQUEST = 200;
export const MAX_INSIGHT_PHOTOS = 3;
export const MAX_LEAVE_DAYS_AHEAD = 60;
