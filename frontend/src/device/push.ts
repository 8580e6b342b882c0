/** Names the data that changed on the server; the app refetches it. */
export interface PushMessage {
  type: string;
}

export interface PushService {
  /** Starts receiving messages and stays connected until `unregister`. */
  register: () => void;
  unregister: () => void;
  /** Returns the function that removes `handler`. */
  onMessage: (handler: (message: PushMessage) => void) => () => void;
  /** Messages sent while disconnected are lost. Returns the function that removes `handler`. */
  onConnectionChange: (handler: (isConnected: boolean) => void) => () => void;
}

export interface PushServiceOptions {
  apiUrl: string;
  /** Called for every connection, because the token is refreshed during a session. */
  getToken: () => string;
  onUnauthorized: (rejectedToken: string) => void;
}

/** Creates the service for one signed-in session. */
export type PushServiceFactory = (options: PushServiceOptions) => PushService;
