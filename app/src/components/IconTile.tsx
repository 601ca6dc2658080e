import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../constants/colors';
import { RADIUS } from '../constants/layout';
import { useTheme } from '../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface TileProps {
  size?: number;
  tone?: Tone;
  isRound?: boolean;
}

/** A tinted square or circle around decorative content. */
export function Tile({
  size = 40,
  tone = 'accent',
  isRound,
  children,
}: TileProps & { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: isRound ? RADIUS.pill : RADIUS.input };
  return (
    <View aria-hidden style={[styles.tile, shape, { backgroundColor: colors[TONES[tone].background] }]}>
      {children}
    </View>
  );
}

export function IconTile({
  icon,
  size = 40,
  tone = 'accent',
  isRound,
}: TileProps & { icon: LucideIcon }): ReactNode {
  return (
    <Tile size={size} tone={tone} isRound={isRound}>
      <Icon icon={icon} size={Math.min(size / 2, 32)} color={TONES[tone].foreground} />
    </Tile>
  );
}

export function InitialsTile({ name, ...props }: TileProps & { name: string }): ReactNode {
  const initials = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return (
    <Tile {...props}>
      <Text variant="button" color="accent" allowFontScaling={false}>
        {initials.slice(0, 2).join('').toUpperCase()}
      </Text>
    </Tile>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
