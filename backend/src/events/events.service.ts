import {
  Injectable,
  Logger,
  type MessageEvent,
  type OnModuleDestroy,
  type OnModuleInit,
} from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Observable, type Subscriber } from 'rxjs';
import { Any, MoreThan, Repository } from 'typeorm';
import type { AuthenticatedUser } from '../auth/authenticated-user.js';
import { Session } from '../auth/session.entity.js';
import { ApiException } from '../common/errors/api.exception.js';
import { ErrorCode } from '../common/errors/error-code.js';
import { User } from '../users/user.entity.js';
import { NotificationListener } from './notification-listener.js';
import type { Notification } from './publish-event.js';

// Below the 30-second idle timeout of common proxies.
export const HEARTBEAT_INTERVAL_MS = 25_000;

const HEARTBEAT: MessageEvent = { comment: 'heartbeat' };

interface EventStream {
  user: AuthenticatedUser;
  subscriber: Subscriber<MessageEvent>;
}

/** Delivers notifications to the event streams that are open on this instance. */
@Injectable()
export class EventsService implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger(EventsService.name);
  private readonly streamsByUserId = new Map<string, Set<EventStream>>();
  private heartbeatTimer: NodeJS.Timeout | undefined;

  constructor(
    @InjectRepository(Session) private readonly sessions: Repository<Session>,
    private readonly listener: NotificationListener,
  ) {}

  onModuleInit(): void {
    this.listener.notifications.subscribe((notification) =>
      this.deliverNotification(notification),
    );
    // A client refetches when it reconnects, so closing its stream makes up for lost notifications.
    // The listener also disconnects on shutdown, which open streams would otherwise block.
    this.listener.disconnections.subscribe(() =>
      this.listStreams().forEach(({ subscriber }) => subscriber.complete()),
    );
    this.heartbeatTimer = setInterval(
      () => this.sendHeartbeats(),
      HEARTBEAT_INTERVAL_MS,
    );
  }

  onModuleDestroy(): void {
    clearInterval(this.heartbeatTimer);
  }

  openStream(user: AuthenticatedUser): Observable<MessageEvent> {
    if (!this.listener.isListening) {
      throw new ApiException(
        ErrorCode.ServiceUnavailable,
        'The LISTEN connection is down',
      );
    }
    return new Observable((subscriber) => {
      const stream = { user, subscriber };
      const streams = this.streamsByUserId.get(user.id) ?? new Set();
      this.streamsByUserId.set(user.id, streams.add(stream));
      subscriber.add(() => streams.delete(stream));
      subscriber.next(HEARTBEAT);
    });
  }

  private listStreams(
    userIds = [...this.streamsByUserId.keys()],
  ): EventStream[] {
    return userIds.flatMap((id) => [...(this.streamsByUserId.get(id) ?? [])]);
  }

  private deliverNotification(notification: Notification): void {
    const streams = this.listStreams(notification.userIds);
    if (notification.kind === 'event') {
      streams.forEach(({ subscriber }) =>
        subscriber.next({ data: notification.event }),
      );
    } else {
      void this.closeRevokedStreams(streams);
    }
  }

  private sendHeartbeats(): void {
    const streams = this.listStreams();
    streams.forEach(({ subscriber }) => subscriber.next(HEARTBEAT));
    // A session that expires sends no notification.
    void this.closeRevokedStreams(streams);
  }

  private async closeRevokedStreams(streams: EventStream[]): Promise<void> {
    if (streams.length === 0) {
      return;
    }
    try {
      const validIds = await this.findValidSessionIds(
        streams.map(({ user }) => user.sessionId),
      );
      streams
        .filter(({ user }) => !validIds.has(user.sessionId))
        .forEach(({ subscriber }) => subscriber.complete());
    } catch (error) {
      this.logger.warn(
        `Session check failed; the next heartbeat repeats it: ${String(error)}`,
      );
    }
  }

  private async findValidSessionIds(
    sessionIds: string[],
  ): Promise<Set<string>> {
    const rows = await this.sessions
      .createQueryBuilder('session')
      .select('session.id', 'id')
      .innerJoin(User, 'owner', 'owner.id = session.userId AND owner.isActive')
      .where({ id: Any(sessionIds), expiresAt: MoreThan(new Date()) })
      .getRawMany<{ id: string }>();
    return new Set(rows.map(({ id }) => id));
  }
}
