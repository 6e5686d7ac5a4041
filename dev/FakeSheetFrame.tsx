import { type PropsWithChildren, type ReactElement, useMemo, useState } from 'react';
import { PanResponder, Pressable, StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../src/screens/routes';
import { usePalette } from '../src/theme/theme';
import type { SheetPresentation } from '../src/types/services';

const DISMISS_DISTANCE = 100;
const DRAG_AREA_HEIGHT = 60;

/** Draws a native sheet's backdrop and grabber for the browser, and closes on a downward swipe of its header. */
function FakeSheetFrame({ children }: PropsWithChildren): ReactElement {
  const navigation = useAppNavigation();
  const palette = usePalette();
  const [dragDistance, setDragDistance] = useState(0);
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, { dy }) => setDragDistance(Math.max(0, dy)),
        onPanResponderRelease: (_, { dy }) =>
          dy > DISMISS_DISTANCE ? navigation.goBack() : setDragDistance(0),
        onPanResponderTerminate: () => setDragDistance(0),
      }),
    [navigation],
  );
  return (
    <View style={styles.screen}>
      <Pressable aria-hidden onPress={navigation.goBack} style={styles.backdrop} />
      <View
        style={[
          styles.sheet,
          { backgroundColor: palette.surface, transform: [{ translateY: dragDistance }] },
        ]}
      >
        {children}
        <View {...panHandlers} testID="sheet-grabber" style={styles.dragArea}>
          <View style={[styles.grabber, { backgroundColor: palette.wire }]} />
        </View>
      </View>
    </View>
  );
}

const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export const FAKE_SHEETS: SheetPresentation = {
  explanationOptions: SHEET_OPTIONS,
  presetsOptions: SHEET_OPTIONS,
  Frame: FakeSheetFrame,
};

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: '#00000080' },
  sheet: {
    width: '100%',
    maxWidth: 640,
    height: '90%',
    overflow: 'hidden',
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  dragArea: {
    position: 'absolute',
    top: 0,
    left: 56,
    right: 56,
    height: DRAG_AREA_HEIGHT,
    alignItems: 'center',
  },
  grabber: { width: 36, height: 5, marginTop: 7, borderRadius: 3 },
});
