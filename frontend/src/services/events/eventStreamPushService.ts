import { fetch } from 'expo/fetch';
import type { PushService, PushServiceOptions } from '../../device/push';
import { EventStream } from './EventStream';

/** React Native has no EventSource; Expo's `fetch` streams the response body. */
export function createEventStreamPushService(
  options: PushServiceOptions,
): PushService {
  return new EventStream(options, fetch);
}
