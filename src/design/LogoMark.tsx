import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from './useTheme';

// The same paths as assets/logo.svg, from which the launcher icons are generated.
const BUBBLE_PATH =
  'M11,0 h10 a11,11 0 0 1 11,11 v17.5 a3.5,3.5 0 0 1 -3.5,3.5 H11 A11,11 0 0 1 0,21 V11 A11,11 0 0 1 11,0 z';
const LINES_PATH = 'M9 10.5h14M9 16h14M9 21.5h8';

export function LogoMark({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg height={size} viewBox="0 0 32 32" width={size}>
        <Path d={BUBBLE_PATH} fill={colors.accent} />
        <Path d={LINES_PATH} stroke={colors.onAccent} strokeLinecap="round" strokeWidth={2.4} />
      </Svg>
    </View>
  );
}
