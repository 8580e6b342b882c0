import { createParser } from 'eventsource-parser';
import type {
  PushMessage,
  PushService,
  PushServiceOptions,
} from '../../device/push';
import { isObject, parseJson } from '../../utils/json';

/** Allows for two missed heartbeats. */
const IDLE_TIMEOUT_MS = 65_000;
/** A shorter connection does not reset the backoff, because every reconnection causes a refetch. */
const STABLE_CONNECTION_MS = 20_000;
const MIN_RECONNECT_DELAY_MS = 2_000;
const MAX_RECONNECT_DELAY_MS = 60_000;

export type StreamingFetch = (
  url: string,
  init: { headers: Record<string, string>; signal: AbortSignal },
) => Promise<Pick<Response, 'status' | 'headers' | 'body'>>;

/** A `PushService` on the server-sent events of `GET /events`. */
export class EventStream implements PushService {
  private readonly messageHandlers = new Set<(message: PushMessage) => void>();
  private readonly connectionHandlers = new Set<
    (isConnected: boolean) => void
  >();
  /** Identifies the latest connection; null while unregistered. */
  private abortController: AbortController | null = null;
  /** The idle timeout while connected, otherwise the delay before reconnecting. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(
    private readonly options: PushServiceOptions,
    private readonly fetchStream: StreamingFetch,
  ) {}

  register(): void {
    if (!this.abortController) {
      this.failureCount = 0;
      void this.runConnection();
    }
  }

  unregister(): void {
    clearTimeout(this.timer);
    this.abortController?.abort();
    this.abortController = null;
  }

  onMessage(handler: (message: PushMessage) => void): () => void {
    this.messageHandlers.add(handler);
    return () => this.messageHandlers.delete(handler);
  }

  onConnectionChange(handler: (isConnected: boolean) => void): () => void {
    this.connectionHandlers.add(handler);
    return () => this.connectionHandlers.delete(handler);
  }

  private async runConnection(): Promise<void> {
    const abortController = new AbortController();
    this.abortController = abortController;
    try {
      await this.readStream(abortController);
    } catch {
      // A network error or the idle timeout is handled like the end of the stream.
    }
    if (this.abortController === abortController) {
      this.scheduleReconnect();
      this.connectionHandlers.forEach((handler) => handler(false));
    }
  }

  private async readStream(abortController: AbortController): Promise<void> {
    const { fetchStream, options } = this;
    const token = options.getToken();
    this.restartTimer(() => abortController.abort(), IDLE_TIMEOUT_MS);
    const response = await fetchStream(`${options.apiUrl}/events`, {
      headers: {
        Accept: 'text/event-stream',
        Authorization: `Bearer ${token}`,
      },
      signal: abortController.signal,
    });
    if (response.status === 401) {
      options.onUnauthorized(token);
      return;
    }
    const isEventStream = response.headers
      .get('content-type')
      ?.startsWith('text/event-stream');
    if (!isEventStream || !response.body || abortController.signal.aborted) {
      return;
    }

    const connectedAtMs = Date.now();
    this.connectionHandlers.forEach((handler) => handler(true));
    const parser = createParser({
      onEvent: ({ data }) => this.emitMessage(parseJson(data)),
    });
    const decoder = new TextDecoder();
    const reader = response.body.getReader();
    while (!abortController.signal.aborted) {
      this.restartTimer(() => abortController.abort(), IDLE_TIMEOUT_MS);
      const { done, value } = await reader.read();
      if (done) {
        return;
      }
      if (Date.now() - connectedAtMs >= STABLE_CONNECTION_MS) {
        this.failureCount = 0;
      }
      parser.feed(decoder.decode(value, { stream: true }));
    }
  }

  private emitMessage(payload: unknown): void {
    if (isObject(payload) && typeof payload.type === 'string') {
      const message = { type: payload.type };
      this.messageHandlers.forEach((handler) => handler(message));
    }
  }

  /** The jitter spreads the reconnections of all phones after a server restart. */
  private scheduleReconnect(): void {
    const delayMs = Math.min(
      MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount,
      MAX_RECONNECT_DELAY_MS,
    );
    this.failureCount += 1;
    this.restartTimer(
      () => void this.runConnection(),
      delayMs * (0.5 + Math.random()),
    );
  }

  private restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
