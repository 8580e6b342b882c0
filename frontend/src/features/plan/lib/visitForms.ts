import { z } from 'zod/v3';

import type { VisitParty } from '../../../domain/visits/createPlannedVisit';
import { planText } from '../../../locales/plan';
import { INPUT_LIMITS } from '../../../services/api/inputLimits';
import { countCharacters } from '../../../utils/text';

const { minLength, maxLength } = INPUT_LIMITS.skipReason;

export const skipFormSchema = z.object({
  reason: z
    .string()
    .trim()
    .refine(
      (reason) => countCharacters(reason) >= minLength,
      planText.skip.tooShort(minLength),
    )
    .refine(
      (reason) => countCharacters(reason) <= maxLength,
      planText.skip.tooLong(maxLength),
    ),
});

/** Conflicts with the rest of the plan are found by `PlanEditor`. */
export const visitFormSchema = z.object({
  party: z.custom<VisitParty | null>(
    (party) => party !== null,
    planText.form.partyRequired,
  ),
  date: z.string().date(),
  slot: z.number().nullable(),
  recurrence: z.enum(['none', 'weekly', 'monthly']),
  scope: z.enum(['single', 'following']),
});

export type VisitFormValues = z.infer<typeof visitFormSchema>;
