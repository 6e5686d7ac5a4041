import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { OverlayProps } from '../../drawing/field/FieldLayers';
import { PATH_SCALE } from '../../drawing/field/fieldPaths';
import { useViewport } from '../../drawing/viewport';
import { type Dipole, DIPOLE_LAW } from '../../physics/field/dipoleLaw';
import { CANVAS_SIDE } from '../../physics/field/fieldLaw';
import { createIndices } from '../../physics/scalars';
import { usePalette } from '../../theme/theme';

const SPACING = CANVAS_SIDE / 14;
const [HALF_LENGTH, HALF_WIDTH] = [10 * PATH_SCALE, 3 * PATH_SCALE];

const { round, sqrt } = Math;
const { sampleField } = DIPOLE_LAW;

/** Returns the centers of the cells that cover an interval. The cells are aligned with the square canvas. */
function listCellCenters(start: number, length: number): number[] {
  const firstIndex = round(start / SPACING);
  const count = round((start + length) / SPACING) - firstIndex;
  return createIndices(count).map((index) => (firstIndex + index + 0.5) * SPACING);
}

/** Small compass needles, whose red halves point along B, as two nodes. */
export function NeedleGrid({ scene: { sources } }: OverlayProps<Dipole>): ReactElement {
  const palette = usePalette();
  const { visibleBounds } = useViewport();
  const columnXs = listCellCenters(visibleBounds.x, visibleBounds.width);
  let northPath = '';
  let southPath = '';
  for (const y of listCellCenters(visibleBounds.y, visibleBounds.height)) {
    for (const x of columnXs) {
      const field = sampleField(sources, x, y);
      const strength = sqrt(field.x * field.x + field.y * field.y);
      if (strength > 0) {
        const directionX = field.x / strength;
        const directionY = field.y / strength;
        const tipX = round(HALF_LENGTH * directionX);
        const tipY = round(HALF_LENGTH * directionY);
        const sideX = round(-HALF_WIDTH * directionY);
        const sideY = round(HALF_WIDTH * directionX);
        const base = `M${round(x * PATH_SCALE) + sideX} ${round(y * PATH_SCALE) + sideY}l${-2 * sideX} ${-2 * sideY} `;
        northPath += `${base}${sideX + tipX} ${sideY + tipY}z`;
        southPath += `${base}${sideX - tipX} ${sideY - tipY}z`;
      }
    }
  }
  // The south half is hollow, so that the poles differ in more than color.
  return (
    <>
      <Path
        d={southPath}
        fill={palette.canvas}
        fillOpacity={0.6}
        stroke={palette.onSurfaceVariant}
        strokeWidth={0.9 * PATH_SCALE}
        strokeLinejoin="round"
      />
      <Path
        d={northPath}
        fill={palette.positive}
        stroke={palette.positive}
        strokeWidth={0.9 * PATH_SCALE}
        strokeLinejoin="round"
        testID="needle-north-halves"
      />
    </>
  );
}
