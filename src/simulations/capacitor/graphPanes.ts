import type { GraphCurve } from '../../components/graph/GraphCurves';
import type { Plot } from '../../components/graph/plot';
import type { GraphCursor } from './GraphCursor';
import type { Sample } from './segment';
import type { CapacitorStoreProps } from './types';

/** From top to bottom. Each quantity is also the name of its palette color. */
export const PANES = [
  { quantity: 'charge', symbol: 'Q', unit: 'C', height: 42, isSigned: false },
  { quantity: 'current', symbol: 'I', unit: 'A', height: 54, isSigned: true },
  { quantity: 'voltage', symbol: 'V', unit: 'V', height: 46, isSigned: false },
] as const;

/** Returns the curve of each pane's quantity through `samples`. */
export function createPaneCurves(plots: readonly Plot[], samples: readonly Sample[]): GraphCurve[] {
  return PANES.map(({ quantity }, index) => ({
    plot: plots[index],
    color: quantity,
    points: samples.map((sample) => ({ x: sample.seconds, y: sample[quantity] })),
  }));
}

export interface OverlayProps extends CapacitorStoreProps {
  /** One for each of `PANES`. */
  readonly plots: readonly Plot[];
}

export interface CursorProps {
  readonly cursor: GraphCursor;
}
