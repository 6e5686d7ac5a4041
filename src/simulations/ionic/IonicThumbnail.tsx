import type { ReactElement } from 'react';
import { G } from 'react-native-svg';
import { Beaker } from './Beaker';
import { Electrodes } from './Electrodes';
import { IonBatch } from './IonBatch';
import type { Ion } from './ions';

const MAGNIFICATION = 2.1;
const TAIL_LENGTH = 24;

/** `millimeters` lists the ions' positions as [x, y]. */
function createIons(millimeters: readonly (readonly [number, number])[]): Ion[] {
  return millimeters.map(([x, y]) => ({ x: x / 1000, y: y / 1000, scale: 1 }));
}

const CATIONS = createIons([
  [4.4, 5.1],
  [8.6, 3],
  [2.3, 0.9],
  [8, 0.7],
]);
const ANIONS = createIons([
  [1.3, 3.3],
  [6.9, 5],
  [4.3, 2.7],
  [4.4, 0.6],
]);

export function IonicThumbnail(): ReactElement {
  return (
    <G transform="translate(22 -12) scale(0.39)">
      <Beaker tint={1} />
      <IonBatch ions={ANIONS} species="anion" tailLength={TAIL_LENGTH} magnification={MAGNIFICATION} />
      <IonBatch ions={CATIONS} species="cation" tailLength={TAIL_LENGTH} magnification={MAGNIFICATION} />
      <Electrodes />
    </G>
  );
}
