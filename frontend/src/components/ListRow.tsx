import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useListRowStyles } from './ListRow.styles';
import { type PressHandler, Touchable } from './Touchable';

interface ListRowContentProps {
  title: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  value?: string;
  /** Static content such as a pill. Controls belong in `actions`. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  titleLineCount?: number;
}

interface ListRowProps extends ListRowContentProps {
  /** Controls beside the row, outside its pressable area. */
  actions?: ReactNode;
  /** Content below the row, outside its pressable area. */
  footer?: ReactNode;
  onPress?: PressHandler;
  onLongPress?: () => void;
  testID?: string;
  'aria-label'?: string;
}

export function ListRowContent({
  title,
  subtitle,
  leading,
  value,
  trailing,
  hasChevron = false,
  titleLineCount = 2,
}: ListRowContentProps): ReactElement {
  const styles = useListRowStyles();
  const hasTrailingContent =
    value !== undefined || Boolean(trailing) || hasChevron;
  return (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={titleLineCount}>
          {title}
        </AppText>
        {typeof subtitle === 'string' ? (
          <AppText variant="caption" color="secondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </View>
      {hasTrailingContent && (
        <View style={styles.trailing}>
          {value !== undefined && (
            <AppText variant="bodyStrong">{value}</AppText>
          )}
          {trailing}
          {hasChevron && (
            <Icon name="chevron-forward-outline" size={18} color="secondary" />
          )}
        </View>
      )}
    </>
  );
}

export function ListRow({
  actions,
  footer,
  onPress,
  onLongPress,
  testID,
  'aria-label': ariaLabel,
  ...contentProps
}: ListRowProps): ReactElement {
  const styles = useListRowStyles();
  const hasActions = Boolean(actions);
  const rowStyle = [styles.row, hasActions && styles.besideActions];
  const content = (
    <ListRowContent
      hasChevron={Boolean(onPress) && !hasActions}
      {...contentProps}
    />
  );

  return (
    <View testID={testID}>
      <View style={hasActions && styles.rowWithActions}>
        {onPress ? (
          <Touchable
            aria-label={ariaLabel}
            onPress={onPress}
            onLongPress={onLongPress}
            style={rowStyle}
            pressedStyle={styles.pressed}
          >
            {content}
          </Touchable>
        ) : (
          <View style={rowStyle}>{content}</View>
        )}
        {actions}
      </View>
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}
