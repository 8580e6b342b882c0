import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { MARKER_SIZE } from '../../device/map';
import { createUseStyles } from '../../theme/createUseStyles';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import type { MapPin } from './mapPin';

const DOT_DIAMETER = 20;
const SYMBOL_DIAMETER = 28;
const RING_WIDTH = 4;
const CENTER = MARKER_SIZE / 2;
const RING_RADIUS = CENTER - RING_WIDTH / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

function VisitedRing({ share }: { share: number }): ReactElement {
  const { tones } = useTheme();
  return (
    <Svg
      width={MARKER_SIZE}
      height={MARKER_SIZE}
      style={StyleSheet.absoluteFill}
    >
      <Circle
        cx={CENTER}
        cy={CENTER}
        r={RING_RADIUS}
        fill="none"
        stroke={tones.success.fill}
        strokeWidth={RING_WIDTH}
        strokeDasharray={[share * RING_LENGTH, RING_LENGTH]}
        transform={`rotate(-90 ${CENTER} ${CENTER})`}
      />
    </Svg>
  );
}

export interface PinMarkerProps extends Pick<
  MapPin,
  'tone' | 'label' | 'icon'
> {
  /** From 0 to 1 for a cluster; null for a single pin. */
  visitedShare: number | null;
  isSelected: boolean;
}

export function PinMarker({
  tone,
  label,
  icon,
  visitedShare,
  isSelected,
}: PinMarkerProps): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const pinDiameter = label || icon ? SYMBOL_DIAMETER : DOT_DIAMETER;
  const diameter =
    visitedShare !== null || isSelected ? MARKER_SIZE : pinDiameter;
  // A brand pin is solid. Other tones mark finished work, and are tinted so that they recede.
  const isSolid = tone === 'brand';
  const contentColor = isSolid ? 'onBrand' : tone;
  const visibleIcon = icon ?? (isSelected ? 'storefront' : null);

  return (
    <View>
      <View
        style={[
          styles.circle,
          {
            width: diameter,
            height: diameter,
            backgroundColor: isSolid ? colors.brand : tones[tone].tint,
            borderColor: isSolid ? colors.onBrand : tones[tone].text,
          },
          isSelected && styles.selected,
        ]}
      >
        {label ? (
          <AppText
            variant="smallStrong"
            color={contentColor}
            allowFontScaling={false}
          >
            {label}
          </AppText>
        ) : (
          visibleIcon && (
            <Icon name={visibleIcon} size={16} color={contentColor} />
          )
        )}
      </View>
      {visitedShare && !isSelected ? (
        <VisitedRing share={visitedShare} />
      ) : null}
    </View>
  );
}

const useStyles = createUseStyles(({ tones }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.pill,
  },
  selected: { borderWidth: RING_WIDTH, borderColor: tones.warning.fill },
}));
