import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { createCirclePath, createSignPath, formatPoint, roundCoordinate } from '../../drawing/paths';
import { useTheme } from '../../theme/theme';
import { projectToCanvas } from './geometry';
import type { Ion } from './ions';

/** As in table salt, the anion is the larger ion. */
export const ION_RADIUS = { cation: 6.4, anion: 7.8 };
const SIGN_ARM_FRACTION = 0.55;
const TAIL_WIDTH_FRACTION = 0.85;

interface IonBatchProps {
  readonly ions: readonly Ion[];
  readonly species: 'cation' | 'anion';
  /** How far the tail extends behind a full-size ion, in canvas units. */
  readonly tailLength: number;
  readonly magnification?: number;
}

/** All ions of one species as three nodes. Unlike those of `ChargeBatch`, the ions can differ in size. */
export function IonBatch({ ions, species, tailLength, magnification = 1 }: IonBatchProps): ReactElement {
  const { palette, isDark } = useTheme();
  const sign = species === 'cation' ? 1 : -1;

  let tails = '';
  let discs = '';
  let signs = '';
  for (const ion of ions) {
    const center = projectToCanvas(ion);
    const radius = roundCoordinate(ION_RADIUS[species] * magnification * ion.scale);
    const halfWidth = roundCoordinate(TAIL_WIDTH_FRACTION * radius);
    // A quadratic curve reaches half of the way to its control point. Cations drift to the right.
    const controlX = roundCoordinate(-2 * sign * (radius + tailLength * ion.scale));
    tails += `M${formatPoint({ x: center.x, y: center.y - halfWidth })}q${controlX} ${halfWidth} 0 ${2 * halfWidth}`;
    discs += createCirclePath(center, radius);
    signs += createSignPath(center, sign, SIGN_ARM_FRACTION * radius);
  }

  return (
    <>
      <Path
        d={tails}
        fill={sign === 1 ? palette.positive : palette.negative}
        fillOpacity={isDark ? 0.3 : 0.22}
        testID={`${species}-tails`}
      />
      <Path
        d={discs}
        fill={sign === 1 ? palette.positiveFill : palette.negativeFill}
        stroke={palette.onFill}
        strokeOpacity={0.85}
        strokeWidth={0.9 * magnification}
        testID={`${species}-discs`}
      />
      <Path d={signs} stroke={palette.onFill} strokeWidth={1.7 * magnification} />
    </>
  );
}
