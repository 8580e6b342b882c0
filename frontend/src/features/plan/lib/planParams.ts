import { z } from 'zod/v3';

import { planText } from '../../../locales/plan';

const PLAN_VIEWS = ['day', 'week', 'month'] as const;

export type PlanView = (typeof PLAN_VIEWS)[number];

export const PLAN_VIEW_OPTIONS = PLAN_VIEWS.map((value) => ({
  value,
  label: planText.views[value],
}));

/** The query parameters of the plan screens. A malformed one is ignored. */
export const planParamsSchema = z.object({
  view: z.enum(PLAN_VIEWS).catch('day'),
  date: z.string().date().optional().catch(undefined),
  partyType: z.enum(['retailer', 'stockist']).catch('retailer'),
  partyId: z.string().optional().catch(undefined),
  routeId: z.string().optional().catch(undefined),
});
