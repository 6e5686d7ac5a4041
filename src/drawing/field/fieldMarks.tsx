/** The SVG elements of a field scene, in units of 1/`PATH_SCALE` px. */
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useFieldColors } from './fieldColors';
import { PATH_SCALE } from './fieldPaths';
import type { FieldScene } from './FieldRenderer';
import type { FieldName } from './types';

/** Above this many lines, thinner strokes keep the bundles from merging into solid areas. */
const DENSE_LINE_COUNT = 120;

interface SceneProps {
  readonly name: FieldName;
  readonly scene: FieldScene<unknown>;
}

export function HeatMap({ name, scene }: SceneProps): ReactElement {
  const { bands } = useFieldColors(name);
  return (
    <>
      {scene.bandPaths.map((path, band) => (
        <Path key={band} d={path} fill={bands[band]} fillRule="evenodd" />
      ))}
    </>
  );
}

export function FieldLines({ name, scene }: SceneProps): ReactElement {
  const { line, lineOpacity } = useFieldColors(name);
  return (
    <>
      <Path
        d={scene.linePath}
        fill="none"
        stroke={line}
        strokeOpacity={lineOpacity}
        strokeWidth={(scene.lines.length > DENSE_LINE_COUNT ? 0.8 : 1.15) * PATH_SCALE}
        testID="field-lines"
      />
      <Path d={scene.arrowheadPath} fill={line} fillOpacity={0.92} testID="field-arrowheads" />
    </>
  );
}

export function FieldParticles({
  name,
  path,
}: {
  readonly name: FieldName;
  readonly path: string;
}): ReactElement {
  const { particleGlow, particleCore } = useFieldColors(name);
  // Dots have no area to fill. On iOS, `fill="none"` would add an outline and a clip to every frame.
  const dotProps = { d: path, strokeLinecap: 'round' } as const;
  return (
    <>
      <Path {...dotProps} stroke={particleGlow} strokeOpacity={0.14} strokeWidth={10 * PATH_SCALE} />
      <Path {...dotProps} stroke={particleGlow} strokeOpacity={0.32} strokeWidth={5.6 * PATH_SCALE} />
      <Path {...dotProps} stroke={particleCore} strokeWidth={2.8 * PATH_SCALE} testID="field-particles" />
    </>
  );
}
