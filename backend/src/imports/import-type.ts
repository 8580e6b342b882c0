/** In dependency order: a type refers only to the types before it. */
export enum ImportType {
  Users = 'users',
  Distributors = 'distributors',
  Salesmen = 'salesmen',
  Routes = 'routes',
  Retailers = 'retailers',
  Stockists = 'stockists',
  Targets = 'targets',
  Achievements = 'achievements',
  Credit = 'credit',
  Orders = 'orders',
  SalesmanActivity = 'salesman-activity',
  StoreResults = 'store-results',
}
