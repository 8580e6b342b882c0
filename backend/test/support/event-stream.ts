import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import { createInterface } from 'node:readline';
import { onTestFinished } from 'vitest';
import type { EventDto } from '../../src/events/dto/event.dto.js';
import type { TestServer } from './test-server.js';

const DATA_PREFIX = 'data: ';

/** What a client of `GET /events` has received so far. */
export interface TestEventStream {
  status: number | undefined;
  events: EventDto[];
  heartbeatCount: number;
  isClosed: boolean;
}

/** Opens the stream until the test ends. */
export async function openEventStream(
  server: TestServer,
  token: string,
): Promise<TestEventStream> {
  // Accepting gzip, as phones do, checks that compression does not buffer the stream.
  const request = get(`${server.url}/events`, {
    headers: { Authorization: `Bearer ${token}`, 'Accept-Encoding': 'gzip' },
  });
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  onTestFinished(() => void response.destroy());

  const stream: TestEventStream = {
    status: response.statusCode,
    events: [],
    heartbeatCount: 0,
    isClosed: false,
  };
  response.on('close', () => (stream.isClosed = true));
  createInterface(response).on('line', (line) => {
    if (line === ': heartbeat') {
      stream.heartbeatCount += 1;
    } else if (line.startsWith(DATA_PREFIX)) {
      stream.events.push(
        JSON.parse(line.slice(DATA_PREFIX.length)) as EventDto,
      );
    }
  });
  return stream;
}
