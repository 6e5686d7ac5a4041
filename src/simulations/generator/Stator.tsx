import { memo, type ReactElement, useId } from 'react';
import { Path } from 'react-native-svg';
import { TextLabel } from '../../drawing/labels';
import { createPolylinePath } from '../../drawing/paths';
import { VerticalGradient } from '../../drawing/VerticalGradient';
import { usePalette } from '../../theme/theme';
import { createFieldArrowheadPath, createFieldLinePath, createFieldLines } from './fieldLines';
import { POLE } from './geometry';
import { useMaterials } from './materials';
import { projectPoint } from './projection';

export const FIELD_LINE_WIDTH = 1.2;

const [LIGHT, SHADOW] = ['#FFFFFF', '#000000'];

/** `side` is −1 for the pole on the left and 1 for the pole on the right. */
const PolePiece = memo(function PolePiece({ side }: { readonly side: -1 | 1 }): ReactElement {
  const palette = usePalette();
  const gradientId = useId();
  const [inner, outer] = [side * POLE.innerX, side * POLE.outerX];
  const [top, bottom, front, back] = [POLE.halfHeight, -POLE.halfHeight, POLE.halfDepth, -POLE.halfDepth];
  const createFacePath = (...vertices: [number, number, number][]): string =>
    `${createPolylinePath(vertices.map(([x, y, z]) => projectPoint({ x, y, z })))}Z`;
  const frontFace = createFacePath(
    [inner, top, front],
    [outer, top, front],
    [outer, bottom, front],
    [inner, bottom, front],
  );
  const topFace = createFacePath(
    [inner, top, front],
    [outer, top, front],
    [outer, top, back],
    [inner, top, back],
  );
  const innerFace = createFacePath(
    [inner, top, front],
    [inner, top, back],
    [inner, bottom, back],
    [inner, bottom, front],
  );
  const color = side < 0 ? palette.positiveFill : palette.negativeFill;
  return (
    <>
      <VerticalGradient id={gradientId} topColor={SHADOW} topOpacity={0} bottomOpacity={0.24} />
      <Path
        d={frontFace + topFace + innerFace}
        fill={color}
        stroke={color}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Path d={topFace} fill={LIGHT} fillOpacity={0.26} />
      <Path d={innerFace} fill={SHADOW} fillOpacity={0.42} />
      <Path d={frontFace} fill={`url(#${gradientId})`} />
      <TextLabel
        {...projectPoint({ x: (inner + outer) / 2, y: 0, z: front })}
        text={side < 0 ? 'N' : 'S'}
        color="onFill"
        fontSize={28}
        isBold
      />
    </>
  );
});

/** The pole pieces and the whole length of each field line. The rotor is drawn over it. */
export const Stator = memo(function Stator({ fluxDensity }: { readonly fluxDensity: number }): ReactElement {
  const lines = createFieldLines(fluxDensity);
  return (
    <>
      <PolePiece side={-1} />
      <PolePiece side={1} />
      <Path
        d={createFieldLinePath(lines)}
        stroke={useMaterials().fieldLine}
        strokeWidth={FIELD_LINE_WIDTH}
        testID="field-lines"
      />
      <Path d={createFieldArrowheadPath(lines)} fill={usePalette().flux} />
    </>
  );
});
