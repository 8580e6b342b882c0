import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToday } from '../domain/clock/useToday';
import { useIsOnline } from '../domain/connectivity/useConnectivity';
import { useCurrentUser } from '../domain/session/useSession';
import { commonText } from '../locales/common';
import { navigationText } from '../locales/navigation';
import { formatDate } from '../utils/dateFormat';
import { getGivenName } from '../utils/personName';
import { AppText } from './AppText';
import { Card } from './Card';
import { Drawer } from './drawer/Drawer';
import { useHomeFrameStyles } from './HomeFrame.styles';
import { IconButton } from './IconButton';
import { Pill } from './Pill';
import { ScrollBody } from './ScrollBody';
import { SplitRow } from './SplitRow';
import type { RefreshHandler } from './useRefreshControl';
import { WrongClockNotice } from './WrongClockNotice';

interface HomeFrameProps {
  /** Replaces the offline pill in the greeting card, which has space for one. */
  badge?: ReactElement | null;
  onRefresh?: RefreshHandler;
  children: ReactNode;
}

/** The frame of both roles' Home: the greeting card, the drawer and a scrolling body. */
export function HomeFrame({
  badge,
  onRefresh,
  children,
}: HomeFrameProps): ReactElement {
  const styles = useHomeFrameStyles();
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  const today = useToday();
  const isOnline = useIsOnline();
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);

  return (
    <View style={styles.screen}>
      <View
        importantForAccessibility={
          isDrawerOpen ? 'no-hide-descendants' : 'auto'
        }
        style={[styles.screen, { paddingTop: insets.top }]}
      >
        <View style={[StyleSheet.absoluteFill, styles.circles]}>
          <View style={[styles.circle, styles.topCircle]} />
          <View style={[styles.circle, styles.bottomCircle]} />
        </View>
        <Card style={styles.greeting}>
          <View style={styles.greetingContent}>
            <SplitRow>
              <View style={styles.greetingText}>
                <AppText variant="caption" color="secondary">
                  {formatDate(today, 'weekdayDayLongMonth')}
                </AppText>
                <AppText
                  role="heading"
                  variant="title"
                  color="title"
                  numberOfLines={1}
                >
                  {navigationText.greeting(getGivenName(user.name))}
                </AppText>
              </View>
              {badge ??
                (!isOnline && (
                  <Pill
                    icon="cloud-offline-outline"
                    label={commonText.read.offline}
                  />
                ))}
            </SplitRow>
          </View>
          <IconButton
            icon="menu-outline"
            label={navigationText.openMenu}
            onPress={() => setIsDrawerOpen(true)}
          />
        </Card>
        <ScrollBody onRefresh={onRefresh}>
          <WrongClockNotice />
          {children}
        </ScrollBody>
      </View>
      {isDrawerOpen && <Drawer onClose={() => setIsDrawerOpen(false)} />}
    </View>
  );
}
