import {
  AxiosError,
  getAdapter,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { Random } from './Random';

const OUTCOME_WEIGHTS = {
  deliver: 10,
  dropRequest: 2,
  dropResponse: 3,
  /** The phone times out, and the request reaches the server later. */
  delayRequest: 2,
  serverError: 2,
  captivePortal: 1,
};

type RequestOutcome = keyof typeof OUTCOME_WEIGHTS;

const sendToServer = getAdapter('http');

/**
 * Holds each request, and then its response, until the simulation advances it.
 * Nothing runs concurrently, so a seed always produces the same interleaving.
 */
export class SimulatedNetwork {
  mode: 'faulty' | 'outage' | 'reliable' = 'faulty';
  requestCount = 0;
  faultCount = 0;
  private readonly transfers: (() => Promise<void> | void)[] = [];
  private readonly delayedRequests: InternalAxiosRequestConfig[] = [];

  constructor(
    private readonly random: Random,
    private readonly logEvent: (message: string) => void,
  ) {}

  readonly adapter: AxiosAdapter = (config) =>
    new Promise((resolve, reject) => {
      this.transfers.push(async () => {
        const response = await this.transferRequest(config);
        this.transfers.push(() =>
          response
            ? resolve(response)
            : reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK)),
        );
      });
    });

  isIdle(): boolean {
    return this.transfers.length === 0 && this.delayedRequests.length === 0;
  }

  /** Moves one request to the server, or one response to its phone. */
  async advanceTransfer(): Promise<void> {
    const transfer = this.takeRandomItem(this.transfers);
    await transfer?.();
  }

  async deliverDelayedRequest(): Promise<void> {
    const config = this.takeRandomItem(this.delayedRequests);
    if (config) {
      const { status } = await sendToServer(config);
      this.logEvent(`  delayed ${describeRequest(config)} -> ${status}`);
    }
  }

  private takeRandomItem<Item>(items: Item[]): Item | undefined {
    return items.splice(this.random.getInteger(0, items.length - 1), 1)[0];
  }

  private pickOutcome(): RequestOutcome {
    if (this.mode === 'faulty') {
      return this.random.pickWeighted(OUTCOME_WEIGHTS);
    }
    return this.mode === 'outage' ? 'dropRequest' : 'deliver';
  }

  /** Resolves to what the phone will receive: a response, or null for a network error. */
  private async transferRequest(
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse | null> {
    const outcome = this.pickOutcome();
    this.requestCount += 1;
    this.faultCount += outcome === 'deliver' ? 0 : 1;
    const response =
      outcome === 'deliver' || outcome === 'dropResponse'
        ? await sendToServer(config)
        : null;
    this.logEvent(
      `  ${outcome} ${describeRequest(config)} -> ${response?.status ?? 'not processed'}`,
    );

    if (outcome === 'delayRequest') {
      this.delayedRequests.push(config);
    }
    if (outcome === 'serverError' || outcome === 'captivePortal') {
      return {
        status: outcome === 'serverError' ? 500 : 200,
        data: '<html></html>',
        statusText: '',
        headers: {},
        config,
      };
    }
    return outcome === 'deliver' ? response : null;
  }
}

function describeRequest({
  method = '',
  url = '',
}: InternalAxiosRequestConfig): string {
  return `${method.toUpperCase()} ${url}`;
}
