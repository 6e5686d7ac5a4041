/** A graph's text. Each `getText` is called inside an `observer`, so that live values render without the graph. */
import { observer } from 'mobx-react-lite';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectValue } from '../../stores/selectValue';
import type { Size } from '../../types/geometry';
import { AppText } from '../AppText';

interface GraphTextProps {
  readonly getText: () => string;
}

export const GraphTitle = observer(function GraphTitle({ getText }: GraphTextProps): ReactElement {
  return (
    <AppText variant="caption" color="onSurfaceVariant" style={styles.title}>
      {selectValue(getText)}
    </AppText>
  );
});

/** Presents the layers of a graph to a screen reader as one image. */
export const DescribedImage = observer(function DescribedImage({
  getText,
  size,
  children,
}: PropsWithChildren<GraphTextProps & { readonly size: Size }>): ReactElement {
  return (
    <View accessible role="img" aria-label={selectValue(getText)} testID="graph" style={size}>
      {children}
    </View>
  );
});

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
