import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Icon } from './Icon';

interface PersonRowContentProps {
  name: string;
  caption: ReactNode;
  pill: ReactElement;
  hasChevron?: boolean;
}

/** Unlike in ListRowContent, the caption runs under the pill and is never truncated. */
export function PersonRowContent({
  name,
  caption,
  pill,
  hasChevron = false,
}: PersonRowContentProps): ReactElement {
  return (
    <>
      <Avatar name={name} />
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.text}>
            {name}
          </AppText>
          {pill}
          {hasChevron && (
            <Icon name="chevron-forward-outline" size={18} color="secondary" />
          )}
        </View>
        <AppText variant="caption" color="secondary">
          {caption}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, minWidth: 0 },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.xxs,
  },
});
