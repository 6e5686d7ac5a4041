import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { CanvasRegion } from './CanvasRegion';
import { computeScreenLayout } from './screenLayout';
import { ScrollingPanel } from './ScrollingPanel';
import type { SimulationStoreProps } from './simulationContext';

const EXPECTED_PINNED_HEIGHT = 90;

interface SimulationLayoutProps extends SimulationStoreProps {
  readonly isPresenting: boolean;
  readonly header?: ReactNode;
  readonly toolbar: ReactNode;
  /** Shown at the end of the panel in the wide layout only. */
  readonly widePanelFooter?: ReactNode;
  /** Stays at the bottom: under the canvas in the wide layout, and otherwise under the panel. */
  readonly pinnedControl?: ReactNode;
}

/** A fixed header, canvas and toolbar, and `children` in a scrolling panel below or beside the canvas. */
export function SimulationLayout(props: PropsWithChildren<SimulationLayoutProps>): ReactElement {
  const { store, isPresenting, header, toolbar, widePanelFooter, pinnedControl, children } = props;
  const [pinnedHeight, setPinnedHeight] = useState(pinnedControl ? EXPECTED_PINNED_HEIGHT : 0);
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const { isWide, canvasRegion, panelWidth } = computeScreenLayout({
    frame,
    insets,
    canvasSize: store.definition.canvasSize,
    isPresenting,
    pinnedHeight,
  });
  const pinnedArea = pinnedControl && (
    <View
      style={{ marginBottom: insets.bottom }}
      onLayout={({ nativeEvent }) => setPinnedHeight(nativeEvent.layout.height)}
    >
      {pinnedControl}
    </View>
  );
  // Both layouts have the same element tree, so that a rotation keeps open dialogs and their typed text.
  return (
    <View
      style={[
        styles.fill,
        isWide && styles.row,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {!isWide && header}
      <View style={{ width: canvasRegion.width }}>
        <CanvasRegion store={store} {...canvasRegion} isPresenting={isPresenting} />
        {isWide && pinnedArea}
      </View>
      <View style={styles.fill}>
        {isWide && header}
        {toolbar}
        <ScrollingPanel width={panelWidth} bottomInset={pinnedArea && !isWide ? 0 : insets.bottom}>
          {children}
          {isWide && widePanelFooter}
        </ScrollingPanel>
        {!isWide && pinnedArea}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, row: { flexDirection: 'row' } });
