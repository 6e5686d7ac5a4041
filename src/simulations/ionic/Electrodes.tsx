import { memo, type ReactElement, useId } from 'react';
import { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { createSignPath } from '../../drawing/paths';
import { usePalette } from '../../theme/theme';
import { ANODE_X, CATHODE_X, ELECTRODE, SURFACE_Y } from './geometry';

const SHADOW_COLOR = '#000000';
const PLATE = {
  x: -ELECTRODE.width / 2,
  y: ELECTRODE.top,
  width: ELECTRODE.width,
  height: ELECTRODE.bottom - ELECTRODE.top,
  rx: 5,
};
const TERMINAL = { x: -6, y: ELECTRODE.top - 6, width: 12, height: 9, rx: 2.5 };
const SIGN_CENTER = { x: 0, y: ELECTRODE.top + 15 };

/** The anode and the cathode. They are drawn over the ions, which enter and leave behind them. */
export const Electrodes = memo(function Electrodes(): ReactElement {
  const palette = usePalette();
  const gradientId = useId();
  const electrodes = [
    { name: 'anode', x: ANODE_X, sign: 1, fill: palette.positiveFill },
    { name: 'cathode', x: CATHODE_X, sign: -1, fill: palette.negativeFill },
  ] as const;
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={0}>
          <Stop offset={0} stopColor={palette.onFill} stopOpacity={0.08} />
          <Stop offset={0.2} stopColor={palette.onFill} stopOpacity={0.3} />
          <Stop offset={0.5} stopColor={palette.onFill} stopOpacity={0} />
          <Stop offset={0.55} stopColor={SHADOW_COLOR} stopOpacity={0} />
          <Stop offset={1} stopColor={SHADOW_COLOR} stopOpacity={0.3} />
        </LinearGradient>
      </Defs>
      {electrodes.map(({ name, x, sign, fill }) => (
        <G key={name} testID={name} transform={`translate(${x} 0)`}>
          <Rect {...TERMINAL} fill={palette.wire} />
          <Rect {...PLATE} fill={fill} />
          <Rect
            {...PLATE}
            y={SURFACE_Y}
            height={ELECTRODE.bottom - SURFACE_Y}
            fill={SHADOW_COLOR}
            fillOpacity={0.12}
          />
          <Rect {...PLATE} fill={`url(#${gradientId})`} />
          <Path
            d={createSignPath(SIGN_CENTER, sign, 5.5)}
            stroke={palette.onFill}
            strokeWidth={2.4}
            strokeLinecap="round"
          />
        </G>
      ))}
    </>
  );
});
