import type { ReactElement } from 'react';
import { G } from 'react-native-svg';
import { Battery } from '../../drawing/symbols/Battery';
import { Glow } from '../../drawing/symbols/Glow';
import { Resistor } from '../../drawing/symbols/Resistor';
import { WireParticles } from '../../drawing/WireParticles';
import { BATTERY_CENTER, MAXIMUM_PLATE_WIDTH, PARTICLE_ROUTES, RESISTOR_CENTER } from './geometry';
import { PlateCharges, Plates, PlateTint } from './Plates';
import { ChangeoverSwitch, Wires } from './Wiring';

export function CapacitorThumbnail(): ReactElement {
  return (
    <G transform="translate(4 2) scale(0.48)">
      <Glow {...RESISTOR_CENTER} radius={36} intensity={0.6} />
      <Wires chargingMode="charge" />
      <WireParticles routes={PARTICLE_ROUTES.charge} travel={20} speed={0} />
      <Plates width={MAXIMUM_PLATE_WIDTH} />
      <PlateTint width={MAXIMUM_PLATE_WIDTH} intensity={1} />
      <PlateCharges width={MAXIMUM_PLATE_WIDTH} signCount={10} />
      <Battery {...BATTERY_CENTER} positiveSide="top" />
      <ChangeoverSwitch chargingMode="charge" />
      <Resistor {...RESISTOR_CENTER} width={56} height={22} />
    </G>
  );
}
