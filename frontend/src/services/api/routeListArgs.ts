import type { GetRoutesApiArg } from './generatedApi';

/** Each retailer names its route, so the ids would only add 130 kB for 6,000 retailers. */
export const ROUTE_LIST_ARGS: GetRoutesApiArg = { omitRetailerIds: true };
