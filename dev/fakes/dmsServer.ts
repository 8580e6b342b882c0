import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

/**
 * How `POST /stores` is answered:
 * - `accept`: 201 with a `dmsCode`.
 * - `reject`: 422 with a `rejectReason`.
 * - `fail`: 503; nothing is recorded.
 * - `stall`: no response until the mode changes.
 * - `dropResponse`: the store is accepted, then the connection is closed without a response.
 * - `omitCode`: 200 without a `dmsCode`; nothing is recorded.
 */
export const FAKE_DMS_MODES = [
  'accept',
  'reject',
  'fail',
  'stall',
  'dropResponse',
  'omitCode',
] as const;

export type FakeDmsMode = (typeof FAKE_DMS_MODES)[number];

export const FAKE_DMS_REJECT_REASON =
  'This outlet is already registered with another distributor.';

export type FakeDmsResult = { dmsCode: string } | { rejectReason: string };

export interface FakeDmsRequest {
  idempotencyKey: string;
  store: unknown;
}

export interface FakeDmsOptions {
  /** Default: an ephemeral port. */
  port?: number;
  /** When set, a request without this `X-API-Key` gets 401. */
  apiKey?: string;
  mode?: FakeDmsMode;
}

export interface FakeDmsServer {
  url: string;
  /** Every `POST /stores`, including repeats. */
  requests: FakeDmsRequest[];
  /** The result recorded for each idempotency key. */
  records: Map<string, FakeDmsResult>;
  /** Another process switches the mode with `PUT /mode/<mode>`. */
  setMode: (mode: FakeDmsMode) => void;
  close: () => Promise<void>;
}

function sendJson(
  response: ServerResponse,
  status: number,
  body: object,
): void {
  response.writeHead(status, { 'Content-Type': 'application/json' });
  response.end(JSON.stringify(body));
}

// A counter would restart with the process and reissue codes that the database already holds.
function createDmsCode(idempotencyKey: string): string {
  return `DMS-${idempotencyKey.slice(0, 8).toUpperCase()}`;
}

export async function startFakeDmsServer(
  options: FakeDmsOptions = {},
): Promise<FakeDmsServer> {
  const requests: FakeDmsRequest[] = [];
  const records = new Map<string, FakeDmsResult>();
  const stalledRequests: {
    idempotencyKey: string;
    response: ServerResponse;
  }[] = [];
  let mode = options.mode ?? 'accept';

  function recordResult(idempotencyKey: string): FakeDmsResult {
    const result =
      records.get(idempotencyKey) ??
      (mode === 'reject'
        ? { rejectReason: FAKE_DMS_REJECT_REASON }
        : { dmsCode: createDmsCode(idempotencyKey) });
    records.set(idempotencyKey, result);
    return result;
  }

  function answerSubmission(
    idempotencyKey: string,
    response: ServerResponse,
  ): void {
    switch (mode) {
      case 'accept':
      case 'reject': {
        const result = recordResult(idempotencyKey);
        sendJson(response, 'dmsCode' in result ? 201 : 422, result);
        break;
      }
      case 'fail':
        sendJson(response, 503, { message: 'Service unavailable' });
        break;
      case 'stall':
        stalledRequests.push({ idempotencyKey, response });
        break;
      case 'dropResponse':
        recordResult(idempotencyKey);
        response.destroy();
        break;
      case 'omitCode':
        sendJson(response, 200, {});
        break;
    }
  }

  function setMode(nextMode: FakeDmsMode): void {
    mode = nextMode;
    for (const { idempotencyKey, response } of stalledRequests.splice(0)) {
      answerSubmission(idempotencyKey, response);
    }
  }

  async function handleSubmission(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const idempotencyKey = request.headers['idempotency-key'];
    if (options.apiKey && request.headers['x-api-key'] !== options.apiKey) {
      sendJson(response, 401, { message: 'X-API-Key is missing or invalid' });
    } else if (typeof idempotencyKey !== 'string') {
      sendJson(response, 400, { message: 'Idempotency-Key is required' });
    } else {
      requests.push({ idempotencyKey, store: await json(request) });
      answerSubmission(idempotencyKey, response);
    }
  }

  const server = createServer((request, response) => {
    const route = `${request.method} ${request.url}`;
    const requestedMode = FAKE_DMS_MODES.find(
      (name) => route === `PUT /mode/${name}`,
    );
    if (requestedMode) {
      setMode(requestedMode);
      sendJson(response, 200, { mode });
    } else if (route === 'POST /stores') {
      handleSubmission(request, response).catch((error: unknown) => {
        sendJson(response, 400, { message: String(error) });
      });
    } else {
      sendJson(response, 404, { message: `No route for ${route}` });
    }
  });

  server.listen(options.port ?? 0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    records,
    setMode,
    close: async () => {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
