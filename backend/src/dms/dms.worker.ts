import {
  Injectable,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import { run, type Runner } from 'graphile-worker';
import { AppConfig } from '../config/app-config.js';
import {
  FORWARD_STORE_TASK,
  type ForwardStorePayload,
} from '../stores/forwarding-queue.js';
import { queueLogger } from './queue-logger.js';
import { StoreForwarderService } from './store-forwarder.service.js';

const CONCURRENT_JOB_COUNT = 3;

// A new job starts at once, by NOTIFY. Polling only finds the retries that have become due.
const POLL_INTERVAL_MS = 1000;

/** Runs the forwarding jobs. Without DMS_BASE_URL they stay queued and stores are exchanged by file. */
@Injectable()
export class DmsWorker implements OnApplicationBootstrap, OnModuleDestroy {
  private runner: Runner | undefined;

  constructor(
    private readonly forwarder: StoreForwarderService,
    private readonly config: AppConfig,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    if (!this.config.dmsBaseUrl) {
      return;
    }
    this.runner = await run({
      connectionString: this.config.databaseUrl,
      concurrency: CONCURRENT_JOB_COUNT,
      maxPoolSize: CONCURRENT_JOB_COUNT,
      pollInterval: POLL_INTERVAL_MS,
      logger: queueLogger,
      noHandleSignals: true,
      parsedCronItems: [],
      taskList: {
        [FORWARD_STORE_TASK]: (payload) =>
          this.forwarder.forwardStore(payload as ForwardStorePayload),
      },
    });
  }

  async onModuleDestroy(): Promise<void> {
    await this.runner?.stop();
  }
}
