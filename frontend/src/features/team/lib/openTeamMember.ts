import { router } from 'expo-router';
import type { BusinessDate } from '../../../utils/dates';

/** Without `date`, the screen opens on today. */
export function openTeamMember(userId: string, date?: BusinessDate): void {
  router.navigate({ pathname: '/team/[userId]', params: { userId, date } });
}
