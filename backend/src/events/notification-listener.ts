import {
  Injectable,
  Logger,
  type OnModuleDestroy,
  type OnModuleInit,
} from '@nestjs/common';
import pg from 'pg';
import { Subject } from 'rxjs';
import { AppConfig } from '../config/app-config.js';
import { type Notification, NOTIFICATION_CHANNEL } from './publish-event.js';

export const LISTENER_APPLICATION_NAME = 'beatbook-events';

const RECONNECT_DELAY_MS = 1000;
const CONNECT_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 30_000;

/** Holds this instance's LISTEN connection, and reopens it when it is lost. */
@Injectable()
export class NotificationListener implements OnModuleInit, OnModuleDestroy {
  readonly notifications = new Subject<Notification>();

  /** Notifications sent between a disconnection and the next LISTEN are lost. */
  readonly disconnections = new Subject<void>();

  isListening = false;

  private readonly logger = new Logger(NotificationListener.name);
  private client: pg.Client | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;

  constructor(private readonly config: AppConfig) {}

  async onModuleInit(): Promise<void> {
    await this.openConnection();
  }

  async onModuleDestroy(): Promise<void> {
    clearTimeout(this.reconnectTimer);
    this.reportDisconnection();
    await this.client?.off('end', this.scheduleReconnection).end();
  }

  private async openConnection(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.config.databaseUrl,
      application_name: LISTENER_APPLICATION_NAME,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      // The connection only receives, so nothing else would detect a dead peer.
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    });
    this.client = client;
    client.on('notification', ({ payload = '' }) =>
      this.notifications.next(JSON.parse(payload) as Notification),
    );
    client.on('error', (error) =>
      this.logger.warn(`LISTEN connection lost: ${error.message}`),
    );
    client.once('end', this.scheduleReconnection);

    try {
      await client.connect();
      await client.query(`LISTEN ${NOTIFICATION_CHANNEL}`);
      this.isListening = true;
    } catch (error) {
      this.logger.warn(`LISTEN failed: ${String(error)}`);
      await client.end();
    }
  }

  private readonly scheduleReconnection = (): void => {
    this.reportDisconnection();
    this.reconnectTimer = setTimeout(
      () => void this.openConnection(),
      RECONNECT_DELAY_MS,
    );
  };

  private reportDisconnection(): void {
    this.isListening = false;
    this.disconnections.next();
  }
}
