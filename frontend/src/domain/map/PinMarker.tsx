import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { MARKER_SIZE } from '../../device/map';
import { createUseStyles } from '../../theme/createUseStyles';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import type { MapPin } from './mapPin';

const DOT_DIAMETER = 20;
const SYMBOL_DIAMETER = 28;

export interface PinMarkerProps extends Pick<
  MapPin,
  'tone' | 'label' | 'icon'
> {
  isCluster: boolean;
  isSelected: boolean;
}

export function PinMarker({
  tone,
  label,
  icon,
  isCluster,
  isSelected,
}: PinMarkerProps): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const pinDiameter = label || icon ? SYMBOL_DIAMETER : DOT_DIAMETER;
  const diameter = isCluster || isSelected ? MARKER_SIZE : pinDiameter;
  // A brand pin is solid. Other tones mark finished work, and are tinted so that they recede.
  const isSolid = tone === 'brand';
  const contentColor = isSolid ? 'onBrand' : tone;
  const visibleIcon = icon ?? (isSelected ? 'storefront' : null);

  return (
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
  );
}

const useStyles = createUseStyles(({ tones }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.pill,
  },
  selected: { borderWidth: 4, borderColor: tones.warning.fill },
}));
