import { type ReactElement, type ReactNode, useContext, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg from 'react-native-svg';
import { CARD_PADDING } from '../../theme/metrics';
import { GraphFillsPanelContext, useCardWidth, useIsLargeText, useMinimumFontSize } from '../layoutContexts';
import { PanelCard } from '../PanelCard';
import type { Axis } from './axes';
import { AxisLabels } from './AxisLabels';
import { GraphCursorArea, type GraphCursorAreaProps } from './GraphCursorArea';
import { ChangingCurves, type GraphCurvesProps, SettledCurves } from './GraphCurves';
import { DescribedImage, GraphTitle } from './graphText';
import { type GraphPane, layOutPlots } from './layOutPlots';
import type { Plot } from './plot';

const LARGE_TEXT_FONT_SIZE = 16;

interface GraphProps extends Omit<GraphCurvesProps, 'plots'> {
  /** Names the vertical axis and its unit. */
  readonly getTitle: () => string;
  /** Shown opposite the title. */
  readonly headerAccessory?: ReactNode;
  /** Returns what a screen reader speaks for the graph. */
  readonly getDescription: () => string;
  readonly xAxis: Axis;
  /** Stacked from top to bottom over the one horizontal axis. */
  readonly panes: readonly GraphPane[];
  /** Returns the SVG elements that change every frame, as `observer` components. There is one plot for each pane. */
  readonly renderOverlay: (plots: readonly Plot[]) => ReactNode;
  readonly onCursorChange?: GraphCursorAreaProps['onCursorChange'];
}

/** A card with labeled axes, settled curves and a live overlay, each in its own `Svg`. Render it only when an axis changes. */
export function Graph(props: GraphProps): ReactElement {
  const {
    store,
    getTitle,
    headerAccessory,
    getDescription,
    xAxis,
    panes,
    getCurves,
    renderOverlay,
    onCursorChange,
  } = props;
  const fontSize = Math.max(useMinimumFontSize(), useIsLargeText() ? LARGE_TEXT_FONT_SIZE : 0);
  const width = useCardWidth() - 2 * CARD_PADDING;
  const isFilling = useContext(GraphFillsPanelContext);
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const { plots, height, minimumHeight } = layOutPlots({
    xAxis,
    panes,
    width,
    fontSize,
    availableHeight: isFilling ? measuredHeight : undefined,
  });
  const { bounds } = plots[0];
  const size = { width, height };
  // The layers have absolute positions, so the measured height does not depend on them.
  const imageProps: ViewProps = isFilling
    ? {
        style: [styles.filling, { minHeight: minimumHeight }],
        onLayout: ({ nativeEvent }) => setMeasuredHeight(Math.floor(nativeEvent.layout.height)),
      }
    : { style: size };

  return (
    <PanelCard style={[styles.card, isFilling && styles.filling]}>
      <View style={styles.header}>
        <GraphTitle getText={getTitle} />
        {headerAccessory}
      </View>
      <DescribedImage getText={getDescription} {...imageProps}>
        <SettledCurves store={store} plots={plots} getCurves={getCurves} />
        <AxisLabels plots={plots} size={size} />
        <Svg {...size} style={StyleSheet.absoluteFill}>
          <ChangingCurves store={store} plots={plots} getCurves={getCurves} />
          {renderOverlay(plots)}
        </Svg>
        {onCursorChange && (
          <GraphCursorArea left={bounds.x} width={bounds.width} onCursorChange={onCursorChange} />
        )}
      </DescribedImage>
    </PanelCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 10 },
  filling: { flexGrow: 1 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
