import { EventStream, type StreamingFetch } from './EventStream';

interface Connection {
  authorization: string | undefined;
  signal: AbortSignal;
  controller: ReadableStreamDefaultController<Uint8Array<ArrayBuffer>>;
}

async function openStream({
  status = 200,
  contentType = 'text/event-stream',
} = {}) {
  const connections: Connection[] = [];
  const fetchStream: StreamingFetch = async (_url, { headers, signal }) => ({
    status,
    headers: new Headers({ 'content-type': contentType }),
    body: new ReadableStream<Uint8Array<ArrayBuffer>>({
      start(controller) {
        connections.push({
          authorization: headers.Authorization,
          signal,
          controller,
        });
        signal.addEventListener('abort', () =>
          controller.error(new Error('Aborted')),
        );
      },
    }),
  });
  const handlers = {
    getToken: jest.fn(() => 'token-1'),
    onUnauthorized: jest.fn(),
    onMessage: jest.fn(),
    onConnectionChange: jest.fn(),
  };
  const stream = new EventStream(
    { apiUrl: 'https://api.example.com', ...handlers },
    fetchStream,
  );
  stream.onMessage(handlers.onMessage);
  stream.onConnectionChange(handlers.onConnectionChange);
  stream.register();
  await jest.advanceTimersByTimeAsync(0);

  async function sendText(text: string) {
    connections.at(-1)?.controller.enqueue(new TextEncoder().encode(text));
    await jest.advanceTimersByTimeAsync(0);
  }

  return { stream, connections, sendText, ...handlers };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
});

afterEach(() => {
  jest.restoreAllMocks();
});

it('emits a message that arrives in two chunks', async () => {
  const { sendText, onMessage } = await openStream();

  await sendText(': heartbeat\n\ndata: {"type":');
  await sendText('"targets"}\n\n');

  expect(onMessage.mock.calls).toEqual([[{ type: 'targets' }]]);
});

it('stays on one connection while heartbeats arrive', async () => {
  const { sendText, connections } = await openStream();

  for (let heartbeatIndex = 0; heartbeatIndex < 10; heartbeatIndex += 1) {
    await jest.advanceTimersByTimeAsync(25_000);
    await sendText(': heartbeat\n\n');
  }

  expect(connections).toHaveLength(1);
});

it('reconnects after 65 seconds without a heartbeat', async () => {
  const { onConnectionChange } = await openStream();

  await jest.advanceTimersByTimeAsync(67_000);

  expect(onConnectionChange.mock.calls).toEqual([[true], [false], [true]]);
});

it('reconnects with the current token after the server closes the stream', async () => {
  const { connections, getToken } = await openStream();
  getToken.mockReturnValue('token-2');

  connections[0]?.controller.close();
  await jest.advanceTimersByTimeAsync(2_000);

  expect(connections.map(({ authorization }) => authorization)).toEqual([
    'Bearer token-1',
    'Bearer token-2',
  ]);
});

it.each([
  [0.5, 13_999, 3],
  [0.5, 14_000, 4],
  [0, 7_000, 4],
])(
  'with random value %d has after %i ms of failures made %i connections',
  async (randomValue, elapsedMs, expectedCount) => {
    jest.mocked(Math.random).mockReturnValue(randomValue);
    const { connections } = await openStream({
      status: 502,
      contentType: 'text/html',
    });

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(connections).toHaveLength(expectedCount);
  },
);

it.each([
  [1_000, 2],
  [25_000, 3],
])(
  'has, 2 s after a second connection of %i ms, made %i connections',
  async (durationMs, expectedCount) => {
    const { connections, sendText } = await openStream();
    connections[0]?.controller.close();
    await jest.advanceTimersByTimeAsync(2_000 + durationMs);
    await sendText(': heartbeat\n\n');

    connections[1]?.controller.close();
    await jest.advanceTimersByTimeAsync(2_000);

    expect(connections).toHaveLength(expectedCount);
  },
);

it('does not count status 200 with HTML as connected', async () => {
  const { onConnectionChange } = await openStream({ contentType: 'text/html' });

  expect(onConnectionChange.mock.calls).toEqual([[false]]);
});

it('reports the token that the server rejects', async () => {
  const { onUnauthorized } = await openStream({
    status: 401,
    contentType: 'application/json',
  });

  expect(onUnauthorized).toHaveBeenCalledWith('token-1');
});

it('closes the connection on unregister and does not reconnect', async () => {
  const { stream, connections } = await openStream();

  stream.unregister();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(connections.map(({ signal }) => signal.aborted)).toEqual([true]);
});
