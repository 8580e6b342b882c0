import type { ScreenState } from './screenStates';
import type { TestServer } from './TestServer';

const LONG_BUSINESS_NAME =
  'Sri Venkateswara Lakshmi Narasimha Wholesale Agencies and Distributors Pvt. Ltd.';
const LONG_PERSON_NAME =
  'Venkatanarasimharajuvaripeta Subramaniam Balasubramanian மீனாட்சி சுந்தரம்';
const LARGE_AMOUNT = 999_999_999;

async function storeLongValues(server: TestServer): Promise<void> {
  await server.runQuery('UPDATE users SET name = $1', [LONG_PERSON_NAME]);
  await server.runQuery(
    'UPDATE distributors SET name = $1, credit_limit = 1, outstanding = $2',
    [LONG_BUSINESS_NAME, LARGE_AMOUNT],
  );
  await server.runQuery('UPDATE retailers SET name = $1', [LONG_BUSINESS_NAME]);
  await server.runQuery('UPDATE visits SET party_name = $1', [
    LONG_BUSINESS_NAME,
  ]);
  await server.runQuery(
    `UPDATE insights SET retailer_name = $1, text = repeat(text || ' ', 8) WHERE retailer_id IS NOT NULL`,
    [LONG_BUSINESS_NAME],
  );
  await server.runQuery('UPDATE routes SET name = $1', [LONG_BUSINESS_NAME]);
  await server.runQuery('UPDATE stores SET name = $1', [LONG_BUSINESS_NAME]);
  await server.runQuery('UPDATE stockists SET name = $1, stock_value = $2', [
    LONG_BUSINESS_NAME,
    LARGE_AMOUNT,
  ]);
  await server.runQuery('UPDATE salesmen SET name = $1', [LONG_PERSON_NAME]);
  await server.runQuery('UPDATE salesman_activities SET order_value = $1', [
    LARGE_AMOUNT,
  ]);
  await server.runQuery('UPDATE orders SET value = $1', [LARGE_AMOUNT]);
  await server.runQuery(
    `UPDATE targets SET category = 'Ayurvedic hair oils, shampoos and conditioners', target_value = $1, achieved_value = $1::numeric / 3
     WHERE category = 'Hair oil'`,
    [LARGE_AMOUNT],
  );
}

/** The same state with 80-character names and amounts of ₹99,99,99,999. */
export function createLongValueState({ name, open }: ScreenState): ScreenState {
  return {
    name: `${name}-long-values`,
    async open(fixtures) {
      await storeLongValues(fixtures.server);
      await open(fixtures);
    },
  };
}
