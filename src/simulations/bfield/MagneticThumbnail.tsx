import type { ReactElement } from 'react';
import { createThumbnailSceneGetter, FieldThumbnail } from '../../drawing/field/FieldThumbnail';
import { Magnet } from '../../drawing/symbols/Magnet';
import { DIPOLE_LAW } from '../../physics/field/dipoleLaw';
import { MAGNET_SIZE } from './geometry';

const getScene = createThumbnailSceneGetter(DIPOLE_LAW, [{ x: 0, y: 0, momentX: 1, momentY: 0 }]);

export function MagneticThumbnail(): ReactElement {
  return (
    <FieldThumbnail name="magnetic" scene={getScene()}>
      <Magnet x={0} y={0} angle={0} {...MAGNET_SIZE} />
    </FieldThumbnail>
  );
}
