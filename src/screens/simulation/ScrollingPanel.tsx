import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CardWidthContext } from '../../components/layoutContexts';
import { PANEL_GAP, PANEL_PADDING } from '../../theme/metrics';

interface ScrollingPanelProps {
  readonly width: number;
  readonly bottomInset: number;
}

export function ScrollingPanel({
  width,
  bottomInset,
  children,
}: PropsWithChildren<ScrollingPanelProps>): ReactElement {
  return (
    <CardWidthContext value={width - 2 * PANEL_PADDING}>
      <ScrollView
        testID="panel"
        style={styles.panel}
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset + PANEL_PADDING }]}
      >
        {children}
      </ScrollView>
    </CardWidthContext>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  content: { flexGrow: 1, gap: PANEL_GAP, paddingHorizontal: PANEL_PADDING },
});
