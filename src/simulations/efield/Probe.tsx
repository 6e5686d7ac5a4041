import { observer } from 'mobx-react-lite';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Path } from 'react-native-svg';
import { projectAngle } from '../../drawing/field/projection';
import { PIVOT_STYLE, Sprite, SpriteLayer } from '../../drawing/field/Sprite';
import { createArrowPath } from '../../drawing/paths';
import { computeLogarithmicFraction, interpolateLinearly } from '../../physics/scalars';
import { usePalette } from '../../theme/theme';
import { computeElectricField } from './model';
import type { ElectricProps } from './types';

const RADIUS = 10;
/** The arrow's tip moves between these distances, in canvas units, as log |E| spans the range, in V/m. */
const [MINIMUM_TIP_DISTANCE, MAXIMUM_TIP_DISTANCE, MINIMUM_FIELD_STRENGTH, MAXIMUM_FIELD_STRENGTH] = [
  20, 62, 5, 5000,
];
const CROSSHAIR_PATH = 'M-10 0h5M5 0h5M0-10v5M0 5v5';

/** Points along +x. Its parent view turns it, so that it is rasterized again only when its length changes. */
const FieldArrow = memo(function FieldArrow({ tipDistance }: { readonly tipDistance: number }): ReactElement {
  const { canvas, onSurface } = usePalette();
  const d = createArrowPath({ x: RADIUS, y: 0 }, { x: tipDistance, y: 0 }, 8);
  return (
    <SpriteLayer radius={MAXIMUM_TIP_DISTANCE + 4}>
      <Path d={d} stroke={canvas} strokeOpacity={0.75} strokeWidth={5.5} strokeLinejoin="round" />
      <Path d={d} fill={onSurface} stroke={onSurface} strokeWidth={2.5} strokeLinejoin="round" />
    </SpriteLayer>
  );
});

const Crosshair = memo(function Crosshair(): ReactElement {
  const { canvas, onSurface } = usePalette();
  return (
    <SpriteLayer radius={RADIUS + 4}>
      <Circle r={RADIUS + 2.5} fill={canvas} fillOpacity={0.75} />
      <Circle r={RADIUS} fill={canvas} stroke={onSurface} strokeWidth={2.2} />
      <Path d={CROSSHAIR_PATH} stroke={onSurface} strokeWidth={1.4} />
      <Circle r={1.6} fill={onSurface} />
    </SpriteLayer>
  );
});

/** The draggable point at which the readouts are taken, with the vector E. */
export const Probe = observer(function Probe({ store }: Pick<ElectricProps, 'store'>): ReactElement {
  const { sources, probePosition } = store.model;
  const field = computeElectricField(sources, probePosition);
  const strength = Math.hypot(field.x, field.y);
  const fraction = computeLogarithmicFraction(strength, MINIMUM_FIELD_STRENGTH, MAXIMUM_FIELD_STRENGTH);
  const rotate = `${projectAngle(Math.atan2(field.y, field.x))}deg`;
  return (
    <Sprite position={probePosition} testID="probe">
      {strength > 0 && (
        <View testID="probe-arrow" style={[PIVOT_STYLE, { transform: [{ rotate }] }]}>
          <FieldArrow
            tipDistance={Math.round(
              interpolateLinearly(MINIMUM_TIP_DISTANCE, MAXIMUM_TIP_DISTANCE, fraction),
            )}
          />
        </View>
      )}
      <Crosshair />
    </Sprite>
  );
});
