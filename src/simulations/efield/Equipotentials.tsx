import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { OverlayProps } from '../../drawing/field/FieldLayers';
import { createContourPath, PATH_SCALE } from '../../drawing/field/fieldPaths';
import { traceContours } from '../../physics/field/contours';
import { type PointCharge, samplePotential } from '../../physics/field/coulombLaw';
import { mapGrid } from '../../physics/field/grid';
import { usePalette } from '../../theme/theme';
import { chooseEquipotentialInterval, POTENTIAL_SCALE } from './model';

/** Contours drawn on each side of 0 V. More would merge into a solid disc around each charge. */
const LEVELS_PER_SIGN = 9;

/** Contours of the potential at equal intervals, so that they crowd where the field is strong. */
export function Equipotentials({ scene: { sources, grid } }: OverlayProps<PointCharge>): ReactElement {
  const levelsPerUnit = POTENTIAL_SCALE / chooseEquipotentialInterval(sources);
  const levels = mapGrid(grid, (x, y) => LEVELS_PER_SIGN + levelsPerUnit * samplePotential(sources, x, y));
  const contours = traceContours(grid, levels, 2 * LEVELS_PER_SIGN + 1, PATH_SCALE);
  return (
    <Path
      d={createContourPath(contours.flat())}
      fill="none"
      stroke={usePalette().voltage}
      strokeOpacity={0.85}
      strokeWidth={1.2 * PATH_SCALE}
      strokeLinejoin="round"
      testID="equipotentials"
    />
  );
}
