import type { TestUser } from './users.js';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The body of a GET that must succeed. */
export async function fetchJson<Body>(
  user: TestUser,
  path: string,
  query: object = {},
): Promise<Body> {
  const response = await user.http.get(path).query(query).expect(200);
  return response.body as Body;
}

/** Follows nextCursor to the end and returns the items of each page. */
export async function fetchAllPages<Item>(
  user: TestUser,
  path: string,
  query: object,
): Promise<Item[][]> {
  const { items, nextCursor } = await fetchJson<Page<Item>>(user, path, query);
  return nextCursor
    ? [
        items,
        ...(await fetchAllPages<Item>(user, path, {
          ...query,
          cursor: nextCursor,
        })),
      ]
    : [items];
}
