import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '../../../../components/AppText';
import { Icon, type IconName } from '../../../../components/Icon';
import { Touchable, type PressHandler } from '../../../../components/Touchable';
import { commonText } from '../../../../locales/common';
import { planText } from '../../../../locales/plan';
import { createUseStyles } from '../../../../theme/createUseStyles';
import { spacing } from '../../../../theme/metrics';
import type { Tone } from '../../../../theme/themes';
import { useTheme } from '../../../../theme/useTheme';

const ACTION_WIDTH = 92;

interface SwipeableVisitProps {
  isEnabled: boolean;
  /** A swipe to the right calls it without a further tap. Undefined disables that swipe. */
  onDone: PressHandler | undefined;
  onReschedule: PressHandler;
  onSkip: PressHandler;
  children: ReactNode;
}

interface SwipeActionProps {
  label: string;
  icon: IconName;
  tone: Tone;
  onPress: PressHandler;
}

export function SwipeableVisit({
  isEnabled,
  onDone,
  onReschedule,
  onSkip,
  children,
}: SwipeableVisitProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // A closed row mounts no buttons: they would slow a day of 30 and be read out by screen readers.
  const [isRevealed, setIsRevealed] = useState(false);

  function runAction(action: PressHandler | undefined): void {
    swipeableRef.current?.close();
    action?.();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={isEnabled}
      overshootLeft={false}
      overshootRight={false}
      leftThreshold={ACTION_WIDTH * 0.8}
      childrenContainerStyle={styles.content}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      onSwipeableWillOpen={(direction) =>
        direction === SwipeDirection.RIGHT
          ? runAction(onDone)
          : setIsRevealed(true)
      }
      renderLeftActions={() =>
        onDone && (
          <View style={styles.leftPanel}>
            {isRevealed && (
              <SwipeAction
                label={commonText.done}
                icon="checkmark-outline"
                tone="success"
                onPress={() => runAction(onDone)}
              />
            )}
          </View>
        )
      }
      renderRightActions={() => (
        <View style={styles.rightPanel}>
          {isRevealed && (
            <>
              <SwipeAction
                label={planText.actions.reschedule}
                icon="calendar-outline"
                tone="info"
                onPress={() => runAction(onReschedule)}
              />
              <SwipeAction
                label={planText.actions.skip}
                icon="play-skip-forward-outline"
                tone="warning"
                onPress={() => runAction(onSkip)}
              />
            </>
          )}
        </View>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

function SwipeAction({
  label,
  icon,
  tone,
  onPress,
}: SwipeActionProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.action, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon} color={tone} />
      <AppText variant="smallStrong" color={tone} numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  content: { backgroundColor: colors.surface },
  leftPanel: { flexDirection: 'row', width: ACTION_WIDTH },
  rightPanel: { flexDirection: 'row', width: 2 * ACTION_WIDTH },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
}));
