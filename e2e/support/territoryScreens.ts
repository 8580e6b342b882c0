import type { AppDriver } from './AppDriver';

export async function enterSearch(
  app: AppDriver,
  query: string,
): Promise<void> {
  await app.getButton('Search').click();
  await app.page.getByPlaceholder(/^Search/).fill(query);
}

/** Finds a retailer through the dashboard's search. `name` may be the start of the name. */
export async function openRetailer(
  app: AppDriver,
  name: string,
): Promise<void> {
  await app.openScreen('/dashboards?tab=retailers');
  await enterSearch(app, name);
  await app.page.getByTestId('retailer-row').getByText(name).first().click();
  await app.getButton('New insight').waitFor();
}
