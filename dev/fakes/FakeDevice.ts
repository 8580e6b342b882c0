import { AxiosError, type AxiosAdapter } from 'axios';
import type { CameraAdapter } from '../../frontend/src/device/camera';
import type { ConnectivityAdapter } from '../../frontend/src/device/connectivity';
import type {
  Destination,
  ExternalAppAdapter,
} from '../../frontend/src/device/externalApps';
import type {
  LocationAccess,
  LocationAdapter,
} from '../../frontend/src/device/location';
import type { PermissionStatus } from '../../frontend/src/device/permissions';
import type { Coordinates } from '../../frontend/src/utils/geo';
import { PREVIEW_POSITION } from '../seed/previewPosition';

export interface FakeDeviceState {
  isOnline: boolean;
  /** Null simulates a receiver that never gets a fix. */
  position: Coordinates | null;
  accuracyMeters: number;
  isLocationMocked: boolean;
  /** `undetermined` becomes `granted` when the app asks. */
  locationAccess: LocationAccess;
  cameraPermission: PermissionStatus;
  lastDestination: Destination | null;
  lastOpenedSettings: 'app' | 'location' | null;
  lastSharedText: string | null;
}

const DEFAULT_STATE: FakeDeviceState = {
  isOnline: true,
  position: PREVIEW_POSITION,
  accuracyMeters: 8,
  isLocationMocked: false,
  locationAccess: 'granted',
  cameraPermission: 'granted',
  lastDestination: null,
  lastOpenedSettings: null,
  lastSharedText: null,
};

/** The phone's sensors, permissions and other apps, for the browser preview and the screen tests. */
export class FakeDevice {
  private state: FakeDeviceState;
  private readonly listeners = new Set<
    (previousState: FakeDeviceState) => void
  >();

  constructor(
    initialState: Partial<FakeDeviceState>,
    private readonly createPhotoUri: () => string,
  ) {
    this.state = { ...DEFAULT_STATE, ...initialState };
  }

  readonly getState = (): FakeDeviceState => this.state;

  readonly setState = (changes: Partial<FakeDeviceState>): void => {
    const previousState = this.state;
    this.state = { ...previousState, ...changes };
    this.listeners.forEach((listener) => listener(previousState));
  };

  readonly subscribe = (
    listener: (previousState: FakeDeviceState) => void,
  ): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly connectivity: ConnectivityAdapter = {
    checkIsOnline: async () => this.state.isOnline,
    subscribe: (listener) =>
      this.subscribe((previousState) => {
        if (previousState.isOnline !== this.state.isOnline) {
          listener(this.state.isOnline);
        }
      }),
  };

  readonly location: LocationAdapter = {
    getAccess: async () => this.state.locationAccess,
    requestAccess: async () => {
      if (this.state.locationAccess === 'undetermined') {
        this.setState({ locationAccess: 'granted' });
      }
      return this.state.locationAccess;
    },
    getCurrentFix: async () => ({
      ...(await this.waitForPosition()),
      accuracyMeters: this.state.accuracyMeters,
      isMocked: this.state.isLocationMocked,
    }),
    getLastKnownFix: async () => null,
  };

  readonly camera: CameraAdapter = {
    getPermission: async () => this.state.cameraPermission,
    requestPermission: async () => {
      if (this.state.cameraPermission === 'undetermined') {
        this.setState({ cameraPermission: 'granted' });
      }
      return this.state.cameraPermission;
    },
    takePhoto: async () => this.createPhotoUri(),
    recoverPendingPhoto: async () => null,
  };

  readonly externalApps: ExternalAppAdapter = {
    openDirections: async (destination) =>
      this.setState({ lastDestination: destination }),
    openAppSettings: async () => this.setState({ lastOpenedSettings: 'app' }),
    openLocationSettings: async () =>
      this.setState({ lastOpenedSettings: 'location' }),
    shareText: async (text) => this.setState({ lastSharedText: text }),
  };

  /** Wraps `adapter` so that its requests fail while the device is offline. */
  wrapHttpAdapter(adapter: AxiosAdapter): AxiosAdapter {
    return (config) =>
      this.state.isOnline
        ? adapter(config)
        : Promise.reject(
            new AxiosError('Network Error', AxiosError.ERR_NETWORK, config),
          );
  }

  private async waitForPosition(): Promise<Coordinates> {
    return (
      this.state.position ??
      new Promise((resolve) => {
        const unsubscribe = this.subscribe(() => {
          if (this.state.position) {
            unsubscribe();
            resolve(this.state.position);
          }
        });
      })
    );
  }
}
