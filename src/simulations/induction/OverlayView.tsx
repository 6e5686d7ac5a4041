import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Covers the canvas. Its transform or opacity changes the layers inside without rasterizing them again. */
export function OverlayView({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[StyleSheet.absoluteFill, styles.overlay, style]} />;
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'none' } });
