import { memo, type ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { createPolylinePath } from '../../drawing/paths';
import { Wire } from '../../drawing/symbols/Wire';
import { usePalette } from '../../theme/theme';
import { BRANCH_WIRES, BYPASS_JUNCTION, COMMON_WIRES, SWITCH_CONTACTS, SWITCH_PIVOT } from './geometry';
import { type ChargingMode, PARAMETERS } from './parameters';

const OPEN_BRANCH_OPACITY = 0.35;

interface WiringProps {
  readonly chargingMode: ChargingMode;
}

/** All wires, with the branch that the switch leaves open dimmed. */
export const Wires = memo(function Wires({ chargingMode }: WiringProps): ReactElement {
  return (
    <>
      {PARAMETERS.chargingMode.options.map((mode) =>
        BRANCH_WIRES[mode].map((route) => (
          <Wire key={route.path} route={route} opacity={mode === chargingMode ? 1 : OPEN_BRANCH_OPACITY} />
        )),
      )}
      {COMMON_WIRES.map((route) => (
        <Wire key={route.path} route={route} />
      ))}
      <Circle cx={BYPASS_JUNCTION.x} cy={BYPASS_JUNCTION.y} r={4.5} fill={usePalette().wire} />
    </>
  );
});

/** A changeover switch that connects the resistor to the battery or to the bypass wire. */
export const ChangeoverSwitch = memo(function ChangeoverSwitch({ chargingMode }: WiringProps): ReactElement {
  const palette = usePalette();
  const leverPath = createPolylinePath([SWITCH_PIVOT, SWITCH_CONTACTS[chargingMode]]);
  return (
    <>
      <Path
        d={leverPath}
        stroke={palette.primary}
        strokeOpacity={0.2}
        strokeWidth={20}
        strokeLinecap="round"
      />
      <Path d={leverPath} stroke={palette.onSurface} strokeWidth={4.5} testID="switch-lever" />
      {[SWITCH_PIVOT, ...Object.values(SWITCH_CONTACTS)].map(({ x, y }) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={5}
          fill={palette.canvas}
          stroke={palette.onSurface}
          strokeWidth={2}
        />
      ))}
    </>
  );
});
