import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/theme';
import type { ColorName } from '../types/palette';

interface IconTileProps {
  readonly icon?: LucideIcon;
  readonly color?: ColorName;
  readonly backgroundColor?: ColorName;
}

/** The rounded square at the start of a list row. */
export function IconTile({
  icon: Icon,
  color = 'onSurfaceVariant',
  backgroundColor = 'surfaceVariant',
}: IconTileProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.tile, { backgroundColor: palette[backgroundColor] }]}>
      {Icon && <Icon size={20} color={palette[color]} strokeWidth={1.8} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 44, height: 44, borderRadius: 12, alignItems: 'center', justifyContent: 'center' },
});
