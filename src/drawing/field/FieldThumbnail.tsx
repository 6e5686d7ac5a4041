import type { PropsWithChildren, ReactElement } from 'react';
import { G } from 'react-native-svg';
import type { FieldLaw } from '../../physics/field/fieldLaw';
import type { Point, Rectangle } from '../../types/geometry';
import { THUMBNAIL_SIZE } from '../viewport';
import { FieldLines, FieldParticles, HeatMap } from './fieldMarks';
import { PATH_SCALE } from './fieldPaths';
import { FieldRenderer, type FieldScene } from './FieldRenderer';
import { createParticlePath } from './particlePath';
import type { FieldName } from './types';

const SCALE = 0.62;
const PARTICLE_COUNT = 60;
/** The part of the plane that the picture shows, centered on the origin. */
const BOUNDS: Rectangle = {
  x: -THUMBNAIL_SIZE.width / SCALE / 2,
  y: -THUMBNAIL_SIZE.height / SCALE / 2,
  width: THUMBNAIL_SIZE.width / SCALE,
  height: THUMBNAIL_SIZE.height / SCALE,
};

/** Returns a function that renders the scene on its first call, so that importing a simulation costs nothing. */
export function createThumbnailSceneGetter<Source extends Point>(
  law: FieldLaw<Source>,
  sources: readonly Source[],
): () => FieldScene<Source> {
  let scene: FieldScene<Source> | undefined;
  return () => (scene ??= new FieldRenderer(law, BOUNDS, 'coarse').renderScene(sources));
}

interface FieldThumbnailProps {
  readonly name: FieldName;
  readonly scene: FieldScene<unknown>;
}

/** A Home picture. `children` are the sources' symbols, in canvas units around the origin. */
export function FieldThumbnail({
  name,
  scene,
  children,
}: PropsWithChildren<FieldThumbnailProps>): ReactElement {
  return (
    <G transform={`scale(${SCALE}) translate(${-BOUNDS.x} ${-BOUNDS.y})`}>
      <G transform={`scale(${1 / PATH_SCALE})`}>
        <HeatMap name={name} scene={scene} />
        <FieldLines name={name} scene={scene} />
        <FieldParticles name={name} path={createParticlePath(scene.lines, 0, PARTICLE_COUNT)} />
      </G>
      {children}
    </G>
  );
}
