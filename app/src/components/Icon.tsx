import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../constants/colors';
import { useTheme } from '../constants/theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

/** A decorative icon. The control or text beside it carries the label. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'textSecondary',
  strokeWidth = 2,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}
