import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { badgeStyles } from '../IconBadge';
import { Pill } from '../Pill';
import { type PressHandler, Touchable } from '../Touchable';
import { useDrawerStyles } from './Drawer.styles';

interface DrawerItemProps {
  title: string;
  icon: IconName;
  onPress: PressHandler;
  isCurrent?: boolean;
  badgeCount?: number;
}

export function DrawerItem({
  title,
  icon,
  onPress,
  isCurrent = false,
  badgeCount = 0,
}: DrawerItemProps): ReactElement {
  const styles = useDrawerStyles();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.item, isCurrent && styles.highlighted]}
      pressedStyle={styles.highlighted}
    >
      <View
        style={[
          badgeStyles.base,
          badgeStyles.tile,
          isCurrent ? styles.currentIcon : styles.highlighted,
        ]}
      >
        <Icon name={icon} color={isCurrent ? 'brand' : 'onBrand'} />
      </View>
      <AppText variant="bodyStrong" color="onBrand" style={styles.text}>
        {title}
      </AppText>
      {badgeCount > 0 && <Pill tone="warning" label={String(badgeCount)} />}
    </Touchable>
  );
}
