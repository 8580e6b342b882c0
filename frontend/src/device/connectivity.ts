export interface ConnectivityAdapter {
  /** Queries the device again. An unknown state counts as online. */
  checkIsOnline: () => Promise<boolean>;
  /** Returns the function that removes `listener`. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}
