import { memo, type ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { roundCoordinate } from '../../drawing/paths';
import { interpolateLinearly } from '../../physics/scalars';
import { usePalette } from '../../theme/theme';
import { BEAKER, CATHODE_X, ELECTRODE } from './geometry';

const X = (CATHODE_X + ELECTRODE.width / 2 + BEAKER.right) / 2 - 2;
const [TOP, BULB_Y] = [66, 242];
const [LOWEST_READING_Y, HIGHEST_READING_Y] = [BULB_Y - 22, TOP + 8];
/** The stem, with a round top, joined to the bulb. */
const GLASS_PATH = `M${X - 4} ${BULB_Y - 6}V${TOP}a4 4 0 0 1 8 0V${BULB_Y - 6}a7.2 7.2 0 1 1 -8 0Z`;

/** `fraction` is 0 at the lowest temperature and 1 at the highest. */
export const Thermometer = memo(function Thermometer({
  fraction,
}: {
  readonly fraction: number;
}): ReactElement {
  const palette = usePalette();
  const readingY = roundCoordinate(interpolateLinearly(LOWEST_READING_Y, HIGHEST_READING_Y, fraction));
  return (
    <>
      <Path d={GLASS_PATH} fill={palette.surface} stroke={palette.wire} strokeWidth={1.3} />
      <Path
        d={`M${X} ${BULB_Y}V${readingY}`}
        stroke={palette.primary}
        strokeWidth={3.4}
        strokeLinecap="round"
      />
      <Circle cx={X} cy={BULB_Y} r={4.8} fill={palette.primary} />
    </>
  );
});
