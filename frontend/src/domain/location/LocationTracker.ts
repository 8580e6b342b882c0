import type {
  LocationAccess,
  LocationAdapter,
  LocationFix,
} from '../../device/location';

export const FIX_TIMEOUT_MS = 10_000;

/** A fix older than this is not attached to a record. */
const MAX_RECORD_FIX_AGE_MS = 30_000;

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
  private pendingFix: Promise<LocationFix | null> | null = null;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly adapter: LocationAdapter) {}

  readonly getState = (): LocationState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Returns the latest fix without waiting, if it is recent enough to attach to a record. */
  readonly getRecentFix = (): LocationFix | null =>
    this.isFixNewerThan(MAX_RECORD_FIX_AGE_MS) ? this.state.fix : null;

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
    this.updateState({ access, isLocating: true });
    // Concurrent callers share one request, because the platform cannot cancel one.
    this.pendingFix ??= this.requestFix().finally(() => {
      this.pendingFix = null;
      this.updateState({ isLocating: false });
    });
    return this.pendingFix;
  };

  private async checkAccess(shouldAsk: boolean): Promise<LocationAccess> {
    const access = await this.adapter.getAccess();
    return access === 'undetermined' && shouldAsk
      ? this.adapter.requestAccess()
      : access;
  }

  private requestFix(): Promise<LocationFix | null> {
    void this.replaceExpiredFix();
    return new Promise((resolve) => {
      const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
      // A fix that arrives after the timeout still updates the displayed distances.
      this.adapter
        .getCurrentFix()
        .then((fix) => {
          this.fixReceivedAtMs = Date.now();
          this.updateState({ fix });
          resolve(fix);
        })
        .catch(() => resolve(null))
        .finally(() => clearTimeout(timer));
    });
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
