import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { ACCESS_TABLE, getOwnerHeaders } from './support/access-table.js';
import {
  callOperation,
  getInputSchemas,
  OPERATIONS,
  type Schema,
} from './support/operations.js';
import { createTeamFixture, type TeamFixture } from './support/team-fixture.js';
import { useTestServer } from './support/test-server.js';
import { createSupervisor, type TestUser } from './support/users.js';

const INVALID_VALUES_BY_FORMAT: Record<string, string[]> = {
  uuid: ['not-a-uuid', '1', `${randomUUID()}\0`],
  date: ['2025-02-29', '2025-13-01', '0000-01-01', '10/03/2025'],
  'date-time': [
    '2025-02-29T09:00:00Z',
    '2025-03-10T25:00:00Z',
    '2025-03-10T09:00:00',
    '2025-03-10T09:00:00+24:00',
  ],
};

const UNUSUAL_VALUES = [
  null,
  'text with \0 NUL',
  1e308,
  [null],
  { constructor: null },
];

/** Values that the schema rules out. */
function getInvalidValues({
  format = '',
  pattern,
  minimum,
  maximum,
  maxLength,
}: Schema): unknown[] {
  return [
    ...(INVALID_VALUES_BY_FORMAT[format] ?? []),
    ...(pattern === undefined ? [] : ['2025-13', '2025-3']),
    ...(minimum === undefined ? [] : [minimum - 1, 'NaN']),
    ...(maximum === undefined ? [] : [maximum + 1]),
    ...(maxLength === undefined || format === 'binary'
      ? []
      : ['x'.repeat(maxLength + 1)]),
  ];
}

const server = useTestServer();

describe.each(
  OPERATIONS.filter((operation) => getInputSchemas(operation).length > 0),
)('$method $path', (operation) => {
  const row = ACCESS_TABLE[operation.operationId];
  const fields = getInputSchemas(operation);
  let team: TeamFixture;

  beforeAll(async () => {
    team = await createTeamFixture(server);
  });

  async function sendField(name: string, value: unknown): Promise<number> {
    const input = { ...row.getInput?.(team), [name]: value };
    const { status } = await callOperation(
      server,
      operation,
      input,
      getOwnerHeaders(row, team),
    );
    // An accepted write changes the revision, after which other values would stop at the 409.
    if (status === 200 && operation.method !== 'GET') {
      team = await createTeamFixture(server);
    }
    return status;
  }

  it.each(fields.filter(([, schema]) => getInvalidValues(schema).length > 0))(
    'returns 422 when %s breaks its schema',
    async (name, schema) => {
      for (const value of getInvalidValues(schema)) {
        expect(await sendField(name, value), JSON.stringify(value)).toBe(422);
      }
    },
  );

  it('returns no 5xx for an unusual value in any field', async () => {
    for (const [name] of fields) {
      for (const value of UNUSUAL_VALUES) {
        expect(
          await sendField(name, value),
          JSON.stringify({ [name]: value }),
        ).toBeLessThan(500);
      }
    }
  });
});

describe('malformed requests', () => {
  const DEEPLY_NESTED_JSON = `{"visits":${'['.repeat(50_000)}${']'.repeat(50_000)}}`;
  let user: TestUser;

  beforeAll(async () => {
    user = await createSupervisor(server);
  });

  it.each([
    ['/visits?from=2025-03-11&to=2025-03-10', 422, 'VALIDATION_FAILED'],
    ['/visits?from=2020-01-01&to=2025-01-01', 422, 'VALIDATION_FAILED'],
    ['/attendance?from=2020-01-01&to=2025-01-01', 422, 'VALIDATION_FAILED'],
    ['/attendance?from=&to=', 422, 'VALIDATION_FAILED'],
    ['/insights?cursor=abc', 422, 'VALIDATION_FAILED'],
    ['/insights?limit=1&limit=2', 422, 'VALIDATION_FAILED'],
    ['/photos/%FF', 400, 'BAD_REQUEST'],
    ['/unknown', 404, 'NOT_FOUND'],
  ])('answers GET %s with %i %s', async (path, status, code) => {
    expect(await user.http.get(path)).toMatchObject({ status, body: { code } });
  });

  it.each([
    ['is empty', 422, 'VALIDATION_FAILED', ''],
    ['is an array', 422, 'VALIDATION_FAILED', '[]'],
    ['is truncated', 400, 'BAD_REQUEST', '{"visits":'],
    [
      'is nested 50,000 levels deep',
      422,
      'VALIDATION_FAILED',
      DEEPLY_NESTED_JSON,
    ],
    [
      'exceeds 1 MB',
      413,
      'PAYLOAD_TOO_LARGE',
      JSON.stringify({ visits: 'x'.repeat(1024 * 1024) }),
    ],
  ])(
    'answers a JSON body that %s with %i %s',
    async (_description, status, code, body) => {
      const response = await user.http.put('/visits').type('json').send(body);

      expect(response).toMatchObject({ status, body: { code } });
    },
  );

  it.each([
    ['multipart/form-data', 400],
    ['multipart/form-data; boundary=x', 400],
    ['text/plain', 422],
  ])(
    'answers an incomplete upload sent as %s with %i',
    async (contentType, status) => {
      const response = await user.http
        .post('/insights')
        .set('Content-Type', contentType)
        .send('--x\r\nContent-Dis');

      expect(response.status).toBe(status);
    },
  );

  it('names the field that contains NUL', async () => {
    const response = await server.http
      .post('/auth/login')
      .send({ email: 'a\0@example.com', password: 'password' });

    expect(response.body).toEqual({
      code: 'VALIDATION_FAILED',
      message: 'email must not contain NUL characters',
      fieldErrors: [
        { field: 'email', message: 'email must not contain NUL characters' },
      ],
    });
  });

  it('stores half an emoji as the replacement character', async () => {
    const { supervisor, visit } = await createTeamFixture(server);

    const response = await supervisor.http
      .put(`/visits/${visit.id}`)
      .send({ ...visit, reason: 'Closed \ud83d' });

    expect(response.body.reason).toBe('Closed \uFFFD');
  });
});
