import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { CanvasRegion } from './CanvasRegion';
import { computeScreenLayout } from './screenLayout';
import { ScrollingPanel } from './ScrollingPanel';
import type { SimulationStoreProps } from './simulationContext';

interface SimulationLayoutProps extends SimulationStoreProps {
  readonly isPresenting: boolean;
  readonly header?: ReactNode;
  readonly toolbar: ReactNode;
  /** Shown at the end of the panel in the wide layout only. */
  readonly widePanelFooter?: ReactNode;
}

/** A fixed header, canvas and toolbar, and `children` in a scrolling panel below or beside the canvas. */
export function SimulationLayout(props: PropsWithChildren<SimulationLayoutProps>): ReactElement {
  const { store, isPresenting, header, toolbar, widePanelFooter, children } = props;
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const { isWide, canvasRegion, panelWidth } = computeScreenLayout({
    frame,
    insets,
    canvasSize: store.definition.canvasSize,
    isPresenting,
  });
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
      <CanvasRegion store={store} {...canvasRegion} isPresenting={isPresenting} />
      <View style={styles.fill}>
        {isWide && header}
        {toolbar}
        <ScrollingPanel width={panelWidth} bottomInset={insets.bottom}>
          {children}
          {isWide && widePanelFooter}
        </ScrollingPanel>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, row: { flexDirection: 'row' } });
