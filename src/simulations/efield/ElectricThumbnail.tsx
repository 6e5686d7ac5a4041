import type { ReactElement } from 'react';
import { createThumbnailSceneGetter, FieldThumbnail } from '../../drawing/field/FieldThumbnail';
import { Charge } from '../../drawing/symbols/Charge';
import { COULOMB_LAW, type PointCharge } from '../../physics/field/coulombLaw';

const CHARGES: PointCharge[] = [
  { x: -66, y: 0, chargeSign: 1 },
  { x: 66, y: 0, chargeSign: -1 },
];
const getScene = createThumbnailSceneGetter(COULOMB_LAW, CHARGES);

export function ElectricThumbnail(): ReactElement {
  return (
    <FieldThumbnail name="electric" scene={getScene()}>
      {CHARGES.map(({ x, y, chargeSign }) => (
        <Charge key={chargeSign} x={x} y={y} sign={chargeSign} radius={15} />
      ))}
    </FieldThumbnail>
  );
}
