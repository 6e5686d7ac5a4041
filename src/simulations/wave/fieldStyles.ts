import type { Point } from '../../types/geometry';
import type { ColorName } from '../../types/palette';
import { ELECTRIC_DIRECTION, MAGNETIC_DIRECTION } from './projection';

export interface FieldStyle {
  readonly name: 'electric' | 'magnetic';
  readonly color: ColorName;
  /** The canvas displacement for a field of +1. */
  readonly direction: Point;
}

export const ELECTRIC_STYLE: FieldStyle = {
  name: 'electric',
  color: 'positive',
  direction: ELECTRIC_DIRECTION,
};
export const MAGNETIC_STYLE: FieldStyle = {
  name: 'magnetic',
  color: 'negative',
  direction: MAGNETIC_DIRECTION,
};
