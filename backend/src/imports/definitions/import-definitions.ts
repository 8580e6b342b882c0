import type { ImportDefinition } from '../import-definition.js';
import { ImportType } from '../import-type.js';
import { creditDefinition } from './credit.definition.js';
import { distributorsDefinition } from './distributors.definition.js';
import { ordersDefinition } from './orders.definition.js';
import { retailersDefinition } from './retailers.definition.js';
import { routesDefinition } from './routes.definition.js';
import { salesmanActivityDefinition } from './salesman-activity.definition.js';
import { salesmenDefinition } from './salesmen.definition.js';
import { stockistsDefinition } from './stockists.definition.js';
import { storeResultsDefinition } from './store-results.definition.js';
import {
  achievementsDefinition,
  targetsDefinition,
} from './targets.definition.js';
import { usersDefinition } from './users.definition.js';

export const IMPORT_DEFINITIONS: Record<ImportType, ImportDefinition> = {
  [ImportType.Users]: usersDefinition,
  [ImportType.Distributors]: distributorsDefinition,
  [ImportType.Salesmen]: salesmenDefinition,
  [ImportType.Routes]: routesDefinition,
  [ImportType.Retailers]: retailersDefinition,
  [ImportType.Stockists]: stockistsDefinition,
  [ImportType.Targets]: targetsDefinition,
  [ImportType.Achievements]: achievementsDefinition,
  [ImportType.Credit]: creditDefinition,
  [ImportType.Orders]: ordersDefinition,
  [ImportType.SalesmanActivity]: salesmanActivityDefinition,
  [ImportType.StoreResults]: storeResultsDefinition,
};
