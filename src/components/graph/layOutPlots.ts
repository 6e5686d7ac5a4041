import { computeSum } from '../../physics/scalars';
import type { Axis } from './axes';
import type { Plot } from './plot';

// In multiples of the font size.
const LABEL_WIDTH = 3.1;
const LABEL_HEIGHT = 1.2;
const TOP_MARGIN = 0.9;
const PANE_GAP = 1.7;
const BOTTOM_MARGIN = 1.9;
/** In points: room for the live point on the right edge. */
const RIGHT_MARGIN = 6;
/** A pane that has to fit a given height shrinks to no less than this fraction of its preferred height. */
const MINIMUM_HEIGHT_FRACTION = 0.6;

export interface GraphPane {
  readonly yAxis: Axis;
  /** The preferred height, in points. */
  readonly height: number;
}

interface PlotLayoutInputs {
  readonly xAxis: Axis;
  readonly panes: readonly GraphPane[];
  readonly width: number;
  readonly fontSize: number;
  /** The height to fill, with the labels. Without it, the panes have their preferred heights. */
  readonly availableHeight?: number;
}

interface PlotLayout {
  readonly plots: readonly Plot[];
  readonly height: number;
  /** The height that any smaller `availableHeight` gives. */
  readonly minimumHeight: number;
}

/** Stacks the panes from top to bottom. Each is at least as tall as its tick labels. */
export function layOutPlots({
  xAxis,
  panes,
  width,
  fontSize,
  availableHeight,
}: PlotLayoutInputs): PlotLayout {
  const heightFraction = availableHeight === undefined ? 1 : MINIMUM_HEIGHT_FRACTION;
  const minimumPaneHeights = panes.map(({ yAxis, height }) =>
    Math.max(heightFraction * height, (yAxis.ticks.length - 1) * LABEL_HEIGHT * fontSize),
  );
  const marginHeight = (TOP_MARGIN + (panes.length - 1) * PANE_GAP + BOTTOM_MARGIN) * fontSize;
  const minimumHeight = marginHeight + computeSum(minimumPaneHeights);
  const height = Math.max(minimumHeight, availableHeight ?? 0);
  const growthFactor = (height - minimumHeight) / computeSum(panes.map((pane) => pane.height));

  const x = LABEL_WIDTH * fontSize;
  let nextY = TOP_MARGIN * fontSize;
  const plots = panes.map((pane, index) => {
    const paneHeight = minimumPaneHeights[index] + growthFactor * pane.height;
    const bounds = { x, y: nextY, width: width - x - RIGHT_MARGIN, height: paneHeight };
    nextY += paneHeight + PANE_GAP * fontSize;
    return { bounds, xAxis, yAxis: pane.yAxis, fontSize };
  });
  return { plots, height, minimumHeight };
}
