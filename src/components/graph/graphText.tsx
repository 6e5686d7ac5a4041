/** A graph's text. Each `getText` is called inside an `observer`, so that live values render without the graph. */
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { selectValue } from '../../stores/selectValue';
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
  ...viewProps
}: GraphTextProps & ViewProps): ReactElement {
  return <View {...viewProps} accessible role="img" aria-label={selectValue(getText)} testID="graph" />;
});

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
