import { memo, type ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { usePalette } from '../../theme/theme';
import type { Point } from '../../types/geometry';
import { TextLabel } from '../labels';

const CORNER_RADIUS = 5;

interface MagnetProps extends Point {
  /** Direction from S to N in radians, counterclockwise from +x as seen on screen. */
  readonly angle: number;
  readonly length: number;
  readonly thickness: number;
}

/** A bar magnet centered on `x` and `y`. Its letters stay upright at any angle. */
export const Magnet = memo(function Magnet({ x, y, angle, length, thickness }: MagnetProps): ReactElement {
  const palette = usePalette();
  const body = { x: -length / 2, y: -thickness / 2, width: length, height: thickness, rx: CORNER_RADIUS };
  const arc = `a${CORNER_RADIUS} ${CORNER_RADIUS} 0 0 1`;
  const northHalf = `M0 ${body.y}H${length / 2 - CORNER_RADIUS}${arc} ${CORNER_RADIUS} ${CORNER_RADIUS}V${thickness / 2 - CORNER_RADIUS}${arc} ${-CORNER_RADIUS} ${CORNER_RADIUS}H0Z`;
  const [poleX, poleY] = [(length / 4) * Math.cos(angle), (-length / 4) * Math.sin(angle)];
  const letterProps = { color: 'onFill', fontSize: Math.min(0.52 * thickness, 18), isBold: true } as const;
  return (
    <G transform={`translate(${x} ${y})`}>
      <G transform={`rotate(${(-angle * 180) / Math.PI})`}>
        <Rect {...body} fill={palette.negativeFill} />
        <Path d={northHalf} fill={palette.positiveFill} />
        <Rect {...body} fill="none" stroke={palette.onFill} strokeWidth={1.4} />
      </G>
      <TextLabel x={poleX} y={poleY} text="N" {...letterProps} />
      <TextLabel x={-poleX} y={-poleY} text="S" {...letterProps} />
    </G>
  );
});
