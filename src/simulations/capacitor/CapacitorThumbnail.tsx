import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { sampleFunction } from '../../components/graph/plot';
import { createPolylinePath } from '../../drawing/paths';
import { Wire } from '../../drawing/symbols/Wire';
import { WireParticles } from '../../drawing/WireParticles';
import { createWireRoute } from '../../drawing/wireRoute';
import { usePalette } from '../../theme/theme';
import { CAPACITOR_CENTER, MINIMUM_PLATE_WIDTH, UPPER_TERMINAL } from './geometry';
import { PlateCharges, Plates, PlateTint } from './Plates';

const LEAD_LENGTH = 76;
const LEADS = [
  createWireRoute([{ x: CAPACITOR_CENTER.x, y: CAPACITOR_CENTER.y - LEAD_LENGTH }, UPPER_TERMINAL]),
  createWireRoute([
    { x: CAPACITOR_CENTER.x, y: CAPACITOR_CENTER.y + LEAD_LENGTH / 2 },
    { x: CAPACITOR_CENTER.x, y: CAPACITOR_CENTER.y + LEAD_LENGTH },
  ]),
];

const [LEFT, RIGHT, TOP, BOTTOM] = [108, 186, 22, 80];
const TIME_CONSTANT_WIDTH = 20;

function computeCurveY(x: number): number {
  return TOP + (BOTTOM - TOP) * Math.exp(-(x - LEFT) / TIME_CONSTANT_WIDTH);
}

const CURVE_PATH = createPolylinePath(sampleFunction(computeCurveY, LEFT, RIGHT, 20));
const MARKER = { x: LEFT + TIME_CONSTANT_WIDTH, y: computeCurveY(LEFT + TIME_CONSTANT_WIDTH) };

/** The charged plates, and the charging curve with τ marked. */
export function CapacitorThumbnail(): ReactElement {
  const palette = usePalette();
  return (
    <>
      <G transform={`translate(54 52) scale(0.72) translate(${-CAPACITOR_CENTER.x} ${-CAPACITOR_CENTER.y})`}>
        {LEADS.map((route) => (
          <Wire key={route.path} route={route} />
        ))}
        <WireParticles routes={LEADS} travel={16} speed={0} />
        <Plates width={MINIMUM_PLATE_WIDTH} />
        <PlateTint width={MINIMUM_PLATE_WIDTH} intensity={1} />
        <PlateCharges width={MINIMUM_PLATE_WIDTH} signCount={7} />
      </G>
      <Path d={`${CURVE_PATH}V${BOTTOM}Z`} fill={palette.charge} fillOpacity={0.18} />
      <Path
        d={`M${LEFT} ${TOP - 4}V${BOTTOM}H${RIGHT}`}
        fill="none"
        stroke={palette.wire}
        strokeWidth={1.2}
      />
      <Path
        d={`M${LEFT} ${MARKER.y}H${MARKER.x}V${BOTTOM}`}
        fill="none"
        stroke={palette.onSurfaceVariant}
        strokeDasharray="3 3"
      />
      <Path d={CURVE_PATH} fill="none" stroke={palette.charge} strokeWidth={2.5} strokeLinecap="round" />
      <Circle cx={MARKER.x} cy={MARKER.y} r={4} fill={palette.charge} />
    </>
  );
}
