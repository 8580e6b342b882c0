import { storeText } from '../../../locales/stores';
import { groupBy } from '../../../utils/groupBy';

const MAX_SUGGESTION_COUNT = 5;

/** The commonest channels in the user's territory, so that a new store gets the company's own spelling. */
export function suggestChannels(
  retailers: readonly { channel: string | null }[],
): readonly string[] {
  const channels = [...groupBy(retailers, ({ channel }) => channel ?? '')]
    .sort(([, first], [, second]) => second.length - first.length)
    .map(([channel]) => channel)
    .filter(Boolean);
  return channels.length > 0
    ? channels.slice(0, MAX_SUGGESTION_COUNT)
    : storeText.form.defaultChannels;
}
