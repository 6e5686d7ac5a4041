import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PILL_RADIUS, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { usePalette } from '../theme/theme';
import type { ColorName } from '../types/palette';
import { Touchable } from './Touchable';

interface IconButtonProps {
  readonly icon: LucideIcon;
  readonly label: string;
  readonly onPress: () => void;
  readonly color?: ColorName;
  readonly backgroundColor?: ColorName;
  readonly isDisabled?: boolean;
  readonly testID?: string;
}

export const IconButton = memo(function IconButton(props: IconButtonProps): ReactElement {
  const { icon: Icon, label, onPress, color = 'onSurface', backgroundColor, isDisabled, testID } = props;
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      testID={testID}
      style={[styles.button, backgroundColor && { backgroundColor: palette[backgroundColor] }]}
    >
      <Icon size={22} color={palette[color]} strokeWidth={1.9} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: PILL_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
