import type { ReactElement } from 'react';

import { useCurrentUser } from '../../src/domain/session/useSession';
import { HomeScreen } from '../../src/features/home/screens/HomeScreen';
import { TeamHomeScreen } from '../../src/features/team/screens/TeamHomeScreen';

export default function HomeRoute(): ReactElement {
  return useCurrentUser().role === 'manager' ? (
    <TeamHomeScreen />
  ) : (
    <HomeScreen />
  );
}
