import type { PushMessage, PushService } from '../../frontend/src/device/push';

/** Connects at once, and delivers the messages that a test or the preview panel emits. */
export class FakePushService implements PushService {
  isRegistered = false;
  private readonly messageHandlers = new Set<(message: PushMessage) => void>();
  private readonly connectionHandlers = new Set<
    (isConnected: boolean) => void
  >();

  register(): void {
    this.isRegistered = true;
    this.setConnected(true);
  }

  unregister(): void {
    this.isRegistered = false;
  }

  onMessage(handler: (message: PushMessage) => void): () => void {
    this.messageHandlers.add(handler);
    return () => this.messageHandlers.delete(handler);
  }

  onConnectionChange(handler: (isConnected: boolean) => void): () => void {
    this.connectionHandlers.add(handler);
    return () => this.connectionHandlers.delete(handler);
  }

  emit(message: PushMessage): void {
    if (this.isRegistered) {
      this.messageHandlers.forEach((handler) => handler(message));
    }
  }

  setConnected(isConnected: boolean): void {
    this.connectionHandlers.forEach((handler) => handler(isConnected));
  }
}
