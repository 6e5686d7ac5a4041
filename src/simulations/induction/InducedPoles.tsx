import type { ReactElement } from 'react';
import { Circle, Rect } from 'react-native-svg';
import { estimateTextWidth } from '../../components/estimateTextWidth';
import { TextLabel, useLabelFontSize } from '../../drawing/labels';
import { usePalette } from '../../theme/theme';
import { getInducedPoles } from './faraday';
import { CAPTION_Y, COIL_CENTER, COIL_LENGTH } from './geometry';

const POLE_STYLES = {
  north: { letter: 'N', fill: 'positiveFill' },
  south: { letter: 'S', fill: 'negativeFill' },
} as const;
const PADDING = 3;
const LABEL_GAP = 6;

interface InducedPolesProps {
  /** The sign of the current. */
  readonly direction: 1 | -1;
  readonly label: string;
}

/** A pill under the coil, with the pole of each of the coil's ends at its own end. */
export function InducedPoles({ direction, label }: InducedPolesProps): ReactElement {
  const palette = usePalette();
  const fontSize = useLabelFontSize(13);
  const radius = fontSize / 2 + 4;
  const offset = Math.max(COIL_LENGTH / 2, estimateTextWidth(label, fontSize) / 2 + LABEL_GAP + radius);
  const outerRadius = radius + PADDING;
  const { left, right } = getInducedPoles(direction);
  const ends = [
    { x: COIL_CENTER.x - offset, ...POLE_STYLES[left] },
    { x: COIL_CENTER.x + offset, ...POLE_STYLES[right] },
  ];
  return (
    <>
      <Rect
        x={COIL_CENTER.x - offset - outerRadius}
        y={CAPTION_Y - outerRadius}
        width={2 * (offset + outerRadius)}
        height={2 * outerRadius}
        rx={outerRadius}
        fill={palette.surface}
        stroke={palette.outline}
      />
      <TextLabel x={COIL_CENTER.x} y={CAPTION_Y} text={label} fontSize={fontSize} />
      {ends.map(({ x, fill }) => (
        <Circle key={x} cx={x} cy={CAPTION_Y} r={radius} fill={palette[fill]} />
      ))}
      {ends.map(({ x, letter }) => (
        <TextLabel key={x} x={x} y={CAPTION_Y} text={letter} color="onFill" fontSize={fontSize} isBold />
      ))}
    </>
  );
}
