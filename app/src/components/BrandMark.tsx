import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../constants/theme';

/** The mark: a P formed by tubing around a roller pump head. */
export function BrandMark({ size, color }: { size: number; color?: string }): ReactNode {
  const { colors } = useTheme();
  const markColor = color ?? colors.primary;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48" fill="none" strokeLinecap="round">
      <Path d="M7 43V22a17 17 0 1 1 17 17h-6" stroke={markColor} strokeWidth={5} />
      <Path d="M19.5 26.5l9-9" stroke={markColor} strokeWidth={3} />
      <Circle cx={19} cy={27} r={4} fill={markColor} />
      <Circle cx={29} cy={17} r={4} fill={markColor} />
    </Svg>
  );
}
