import type {
  LocationAccess,
  LocationAdapter,
  LocationFix,
} from '../../device/location';

const FIX_TIMEOUT_MS = 10_000;

/** A fix up to this age is used instead of waiting for a new one. */
const MAX_RECENT_FIX_AGE_MS = 30_000;

/** A fix older than this is not used for displayed distances. */
const MAX_DISPLAY_FIX_AGE_MS = 5 * 60_000;

export interface LocationState {
  /** Null until the first access check completes. */
  access: LocationAccess | null;
  fix: LocationFix | null;
  isLocating: boolean;
}

export interface CaptureOptions {
  /** Whether to show the system permission prompt if it was never answered. */
  shouldAsk: boolean;
}

/** Holds the latest fix for all screens. It requests fixes on demand and never tracks in the background. */
export class LocationTracker {
  private state: LocationState = { access: null, fix: null, isLocating: false };
  private fixReceivedAtMs = 0;
  private captureCount = 0;
  private request: {
    result: Promise<LocationFix | null>;
    startedAtMs: number;
  } | null = null;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly adapter: LocationAdapter) {}

  readonly getState = (): LocationState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Returns the latest fix without waiting, if it is recent enough to attach to a record. */
  readonly getRecentFix = (): LocationFix | null =>
    this.isFixNewerThan(MAX_RECENT_FIX_AGE_MS) ? this.state.fix : null;

  /** Resolves to a new fix, or to null without access or after FIX_TIMEOUT_MS. Never rejects. */
  readonly captureFix = async ({
    shouldAsk,
  }: CaptureOptions): Promise<LocationFix | null> => {
    const access = await this.checkAccess(shouldAsk).catch(
      () => this.state.access,
    );
    if (access !== 'granted') {
      this.updateState({ access, fix: null });
      return null;
    }
    this.captureCount += 1;
    this.updateState({ access, isLocating: true });
    const fix = await new Promise<LocationFix | null>((resolve) => {
      const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
      void this.shareFixRequest()
        .then(resolve)
        .finally(() => clearTimeout(timer));
    });
    this.captureCount -= 1;
    this.updateState({ isLocating: this.captureCount > 0 });
    return fix;
  };

  private async checkAccess(shouldAsk: boolean): Promise<LocationAccess> {
    const access = await this.adapter.getAccess();
    return access === 'undetermined' && shouldAsk
      ? this.adapter.requestAccess()
      : access;
  }

  /** The platform cannot cancel a request, so callers share one until it is presumed to hang. */
  private shareFixRequest(): Promise<LocationFix | null> {
    if (
      !this.request ||
      Date.now() - this.request.startedAtMs >= FIX_TIMEOUT_MS
    ) {
      const result = this.requestFix().finally(() => {
        this.request = null;
      });
      this.request = { result, startedAtMs: Date.now() };
    }
    return this.request.result;
  }

  /** A fix that arrives after every caller's timeout still updates the displayed distances. */
  private async requestFix(): Promise<LocationFix | null> {
    void this.replaceExpiredFix();
    const fix = await this.adapter.getCurrentFix().catch(() => null);
    if (fix) {
      this.fixReceivedAtMs = Date.now();
      this.updateState({ fix });
    }
    return fix;
  }

  private async replaceExpiredFix(): Promise<void> {
    const fix = await this.adapter
      .getLastKnownFix(MAX_DISPLAY_FIX_AGE_MS)
      .catch(() => null);
    if (!this.isFixNewerThan(MAX_DISPLAY_FIX_AGE_MS)) {
      this.updateState({ fix });
    }
  }

  private isFixNewerThan(maxAgeMs: number): boolean {
    return Date.now() - this.fixReceivedAtMs <= maxAgeMs;
  }

  private updateState(changes: Partial<LocationState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach((listener) => listener());
  }
}
