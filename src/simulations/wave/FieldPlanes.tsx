import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { MathLabel, TextLabel } from '../../drawing/labels';
import { createPolylinePath } from '../../drawing/paths';
import { useViewport } from '../../drawing/viewport';
import { createIndices } from '../../physics/scalars';
import { offsetPoint } from '../../physics/vectors';
import { selectValue } from '../../stores/selectValue';
import { usePalette } from '../../theme/theme';
import type { Point } from '../../types/geometry';
import { ELECTRIC_STYLE, type FieldStyle, MAGNETIC_STYLE } from './fieldStyles';
import { AXIS_LENGTH, projectPoint } from './projection';
import type { WaveProps } from './types';

/** In length units. */
const GRID_SPACING = 0.25;
const GRID_POSITIONS = createIndices(AXIS_LENGTH / GRID_SPACING + 1).map((index) => index * GRID_SPACING);
const RULER_POSITIONS = GRID_POSITIONS.filter(Number.isInteger);
const ELECTRIC_CORNER = projectPoint(0, 1, 0);
const MAGNETIC_CORNER = projectPoint(0, 0, 1);

/** The plane in which a field oscillates, out to an amplitude of 1. It is gray while the field is hidden. */
function FieldPlane({
  field,
  isShown,
}: {
  readonly field: FieldStyle;
  readonly isShown: boolean;
}): ReactElement {
  const color = usePalette()[isShown ? field.color : 'wire'];
  const getPoint = (position: number, value: number): Point =>
    offsetPoint(projectPoint(position), field.direction, value);
  const corners = [getPoint(0, 1), getPoint(AXIS_LENGTH, 1), getPoint(AXIS_LENGTH, -1), getPoint(0, -1)];
  const gridLines = GRID_POSITIONS.map((position) =>
    createPolylinePath([getPoint(position, 1), getPoint(position, -1)]),
  );
  return (
    <>
      <Path
        d={`${createPolylinePath(corners)}Z`}
        fill={color}
        fillOpacity={0.035}
        stroke={color}
        strokeOpacity={0.2}
      />
      <Path d={gridLines.join('')} stroke={color} strokeOpacity={0.11} />
    </>
  );
}

function Ruler(): ReactElement {
  const ticks = GRID_POSITIONS.map((position) =>
    createPolylinePath([
      projectPoint(position, -1),
      projectPoint(position, Number.isInteger(position) ? -1.08 : -1.04),
    ]),
  );
  return (
    <>
      <Path d={ticks.join('')} stroke={usePalette().wire} strokeWidth={1.2} />
      {!useViewport().isPresenting &&
        RULER_POSITIONS.map((position) => (
          <TextLabel
            key={position}
            {...projectPoint(position, -1.19)}
            text={String(position)}
            fontSize={12}
          />
        ))}
    </>
  );
}

/** The backdrop of the wave: the two planes with their labels, and the length scale. */
export const FieldPlanes = observer(function FieldPlanes({ store }: WaveProps): ReactElement {
  const showsElectricField = selectValue(() => store.parameters.showsElectricField);
  const showsMagneticField = selectValue(() => store.parameters.showsMagneticField);
  return (
    <>
      <FieldPlane field={MAGNETIC_STYLE} isShown={showsMagneticField} />
      <FieldPlane field={ELECTRIC_STYLE} isShown={showsElectricField} />
      <Ruler />
      {showsElectricField && (
        <MathLabel
          x={ELECTRIC_CORNER.x - 9}
          y={ELECTRIC_CORNER.y + 2}
          source="E"
          color="positive"
          anchor="end"
          fontSize={22}
        />
      )}
      {showsMagneticField && (
        <MathLabel
          x={MAGNETIC_CORNER.x + 14}
          y={MAGNETIC_CORNER.y + 22}
          source="B"
          color="negative"
          fontSize={22}
        />
      )}
    </>
  );
});
