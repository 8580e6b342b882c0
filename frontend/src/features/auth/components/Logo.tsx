import type { ReactElement } from 'react';
import { View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';

import { createUseStyles } from '../../../theme/createUseStyles';
import { logo } from '../../../theme/logo';
import { useTheme } from '../../../theme/useTheme';

export function Logo(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.square}>
      <Svg
        width={42}
        height={42}
        viewBox={`0 0 ${logo.viewBoxSize} ${logo.viewBoxSize}`}
      >
        <G
          fill={colors.brand}
          stroke={colors.brand}
          strokeWidth={logo.strokeWidth}
          strokeLinejoin="round"
        >
          {logo.paths.map((path) => (
            <Path key={path} d={path} />
          ))}
        </G>
      </Svg>
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  square: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
    backgroundColor: colors.onBrand,
  },
}));
