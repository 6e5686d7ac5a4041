import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { createPolylinePath } from '../../drawing/paths';
import { ChargeBatch } from '../../drawing/symbols/Charge';
import { usePalette } from '../../theme/theme';
import type { Point } from '../../types/geometry';
import type { Sign } from './parameters';

interface CarriersProps {
  /** Each carrier's path in canvas units, from its present position backward. */
  readonly paths: readonly (readonly Point[])[];
  readonly sign: Sign;
  readonly radius: number;
}

/** Charges with tapering trails, as four nodes. */
export function Carriers({ paths, sign, radius }: CarriersProps): ReactElement {
  const palette = usePalette();
  const trailProps = {
    fill: 'none',
    stroke: sign === 1 ? palette.positive : palette.negative,
    strokeOpacity: 0.26,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <>
      <Path
        d={paths.map(createPolylinePath).join('')}
        {...trailProps}
        strokeWidth={0.4 * radius}
        testID="carrier-trails"
      />
      <Path
        d={paths.map((path) => createPolylinePath(path.slice(0, -1))).join('')}
        {...trailProps}
        strokeWidth={0.8 * radius}
      />
      <G testID="carriers">
        <ChargeBatch centers={paths.map(([position]) => position)} sign={sign} radius={radius} />
      </G>
    </>
  );
}
