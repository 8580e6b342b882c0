import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  FadeIn,
  FadeOut,
  SlideInRight,
  SlideOutRight,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { selectUnsyncedCount } from '../../domain/records/recordSelectors';
import { useCurrentUser } from '../../domain/session/useSession';
import { useAppSelector } from '../../domain/useAppStore';
import { navigationText } from '../../locales/navigation';
import { ANIMATION_DURATION_MS, spacing } from '../../theme/metrics';
import { joinCaption } from '../../utils/text';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { ListRowContent } from '../ListRow';
import { SCREEN_LINKS, type ScreenLink } from '../screenLinks';
import { useHideToastOnMount } from '../ToastProvider';
import { useAndroidBack } from '../useAndroidBack';
import { useSignOut } from '../useSignOut';
import { useDrawerStyles } from './Drawer.styles';
import { DrawerItem } from './DrawerItem';

const LINKS_BY_ROLE = {
  supervisor: [
    SCREEN_LINKS.attendance,
    SCREEN_LINKS.plan,
    SCREEN_LINKS.targets,
    SCREEN_LINKS.routes,
    SCREEN_LINKS.overview,
    SCREEN_LINKS.stores,
    SCREEN_LINKS.dailyReport,
    SCREEN_LINKS.unsynced,
    SCREEN_LINKS.settings,
  ],
  manager: [
    SCREEN_LINKS.teamFeed,
    SCREEN_LINKS.teamAttendance,
    SCREEN_LINKS.overview,
    SCREEN_LINKS.settings,
  ],
};

/** Home's menu. An overlay rather than a Modal: iOS cannot present the sign-out dialog beside another Modal. */
export function Drawer({ onClose }: { onClose: () => void }): ReactElement {
  const styles = useDrawerStyles();
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  const confirmSignOut = useSignOut();
  useAndroidBack(onClose);
  useHideToastOnMount();

  function openLink({ href }: ScreenLink): void {
    onClose();
    router.navigate(href);
  }

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={navigationText.menu}
      onAccessibilityEscape={onClose}
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        {
          paddingTop: insets.top + spacing.md,
          paddingBottom: insets.bottom + spacing.md,
        },
      ]}
    >
      <Animated.View
        entering={FadeIn.duration(ANIMATION_DURATION_MS)}
        exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          role="button"
          aria-label={navigationText.closeMenu}
          onPress={onClose}
          style={styles.backdrop}
        />
      </Animated.View>
      <Animated.View
        entering={SlideInRight.duration(ANIMATION_DURATION_MS)}
        exiting={SlideOutRight.duration(ANIMATION_DURATION_MS)}
        style={styles.panel}
      >
        <Card style={styles.profile}>
          <ListRowContent
            leading={<Avatar name={user.name} />}
            title={user.name}
            subtitle={joinCaption(navigationText.role[user.role], user.region)}
          />
        </Card>
        <ScrollView contentContainerStyle={styles.items}>
          <DrawerItem
            isCurrent
            icon="home-outline"
            title={navigationText.screens.home}
            onPress={onClose}
          />
          {LINKS_BY_ROLE[user.role].map((link) => (
            <Fragment key={link.href}>
              <View style={styles.itemGap} />
              <DrawerItem
                icon={link.icon}
                title={link.title}
                badgeCount={link === SCREEN_LINKS.unsynced ? unsyncedCount : 0}
                onPress={() => openLink(link)}
              />
            </Fragment>
          ))}
        </ScrollView>
        <View style={styles.footer}>
          <DrawerItem
            icon="log-out-outline"
            title={navigationText.signOut.label}
            onPress={confirmSignOut}
          />
        </View>
      </Animated.View>
    </View>
  );
}
