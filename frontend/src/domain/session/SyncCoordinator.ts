import type { PushService } from '../../device/push';
import { api } from '../../services/api/generatedApi';
import type { UserServices } from '../../services/userServices';
import { toBusinessDate } from '../../utils/dates';
import { pushConnectionChanged } from '../connectivity/connectivitySlice';
import {
  ALL_TAGS,
  getInvalidatedTags,
  isTerritoryEvent,
} from '../queries/eventTags';
import { prefetchOfflineData } from '../queries/prefetch';
import type { Credentials } from './Credentials';
import type { SessionDependencies } from './sessionDependencies';

// Taking a photo or navigating leaves the app, so returns to the foreground are frequent.
const MIN_PREFETCH_INTERVAL_MS = 5 * 60_000;

/** Decides when a signed-in session uploads, refetches and listens for push messages. */
export class SyncCoordinator {
  private readonly pushService: PushService;
  private readonly handlerRemovals: (() => void)[];
  private prefetchedAtMs = Number.NEGATIVE_INFINITY;
  private cancelPrefetchRetry: (() => void) | undefined;
  private hasMissedMessages = false;
  private isRunning = false;

  constructor(
    private readonly dependencies: SessionDependencies,
    private readonly services: UserServices,
    private readonly credentials: Credentials,
  ) {
    const { adapters } = dependencies;
    this.pushService = adapters.createPushService({
      apiUrl: adapters.apiUrl,
      getToken: () => credentials.getToken(),
      onUnauthorized: (rejectedToken) =>
        void credentials.handleRejectedToken(rejectedToken),
    });
    this.handlerRemovals = [
      this.pushService.onMessage(({ type }) => this.handleEvent(type)),
      this.pushService.onConnectionChange((isConnected) =>
        this.handleConnectionChange(isConnected),
      ),
    ];
  }

  /** Call after the connection, the foreground state or the user's profile has changed. */
  updateActivity(): void {
    const { connectivity, session } = this.dependencies.store.getState();
    const shouldRun =
      connectivity.isOnline &&
      connectivity.isForeground &&
      !session.user?.mustChangePassword;
    if (!shouldRun) {
      this.pause();
    } else if (!this.isRunning) {
      this.isRunning = true;
      this.hasMissedMessages = false;
      this.pushService.register();
      this.synchronize();
    }
  }

  stop(): void {
    this.pause();
    this.handlerRemovals.forEach((removeHandler) => removeHandler());
  }

  private pause(): void {
    this.isRunning = false;
    this.cancelPrefetchRetry?.();
    this.pushService.unregister();
    this.dependencies.store.dispatch(pushConnectionChanged(false));
  }

  private synchronize(): void {
    const { store, clock } = this.dependencies;
    const { syncEngine, reportError } = this.services;
    syncEngine.resumeUploads().catch(reportError);
    this.credentials.refreshTokenIfDue().catch(reportError);
    store.dispatch(api.util.invalidateTags(ALL_TAGS));
    if (
      Math.abs(clock.getNow().getTime() - this.prefetchedAtMs) >=
      MIN_PREFETCH_INTERVAL_MS
    ) {
      this.startPrefetch();
    }
  }

  private startPrefetch(): void {
    this.prefetchData().catch(this.services.reportError);
  }

  private async prefetchData(): Promise<void> {
    const { store, clock } = this.dependencies;
    const now = clock.getNow();
    this.prefetchedAtMs = Number.NEGATIVE_INFINITY;
    const isComplete = await prefetchOfflineData(
      store,
      this.services,
      toBusinessDate(now),
    );
    this.cancelPrefetchRetry?.();
    if (!this.isRunning) {
      return;
    }
    if (isComplete) {
      this.prefetchedAtMs = now.getTime();
      // The territory is now among the newest entries, so eviction cannot remove it.
      await this.services.responseCache.evictResponses(now.getTime());
    } else {
      this.cancelPrefetchRetry = clock.startTimer(
        () => this.startPrefetch(),
        MIN_PREFETCH_INTERVAL_MS,
      );
    }
  }

  private handleEvent(eventType: string): void {
    this.dependencies.store.dispatch(
      api.util.invalidateTags(getInvalidatedTags(eventType)),
    );
    if (isTerritoryEvent(eventType)) {
      this.startPrefetch();
    }
  }

  private handleConnectionChange(isConnected: boolean): void {
    this.dependencies.store.dispatch(pushConnectionChanged(isConnected));
    if (isConnected && this.hasMissedMessages) {
      this.synchronize();
    }
    this.hasMissedMessages = !isConnected;
  }
}
