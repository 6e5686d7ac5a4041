import { observer } from 'mobx-react-lite';
import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { tex } from '../../components/formula/formulaSource';
import { Badge, MathLabel, useLabelFontSize } from '../../drawing/labels';
import { createArrowPath, createPolylinePath } from '../../drawing/paths';
import { Arrow } from '../../drawing/symbols/Arrow';
import { useViewport } from '../../drawing/viewport';
import { formatNumber } from '../../i18n/formatQuantity';
import { offsetPoint } from '../../physics/vectors';
import { selectValue } from '../../stores/selectValue';
import { usePalette } from '../../theme/theme';
import { AXIS_TIP } from './CrossedFields';
import { computeTimeScale } from './displayedPhase';
import { isEnergyFlashing } from './flashLimits';
import { getSpeedSymbol } from './formulas';
import {
  CANVAS_SIZE,
  ELECTRIC_DIRECTION,
  MAGNETIC_DIRECTION,
  projectPoint,
  PROPAGATION_DIRECTION,
} from './projection';
import type { WaveProps } from './types';

/** Above the largest amplitude, on the scale of the fields. */
const MARKER_HEIGHT = 1.12;
const TRIAD_ORIGIN = { x: 322, y: 46 };
const BADGE_POSITION = { x: 10, y: CANVAS_SIZE.height - 21 };

/** A dimension line over one wavelength, with a guide down through the wave at each end. */
export const WavelengthMarker = observer(function WavelengthMarker({ store }: WaveProps): ReactElement {
  const { primary } = usePalette();
  const fontSize = useLabelFontSize(17);
  const wavelength = selectValue(() => store.parameters.wavelength);
  const endPositions = [0, wavelength];
  const center = projectPoint(wavelength / 2, MARKER_HEIGHT);
  const arrows = endPositions.map((position) =>
    createArrowPath(center, projectPoint(position, MARKER_HEIGHT), 6),
  );
  const guides = endPositions.map((position) =>
    createPolylinePath([projectPoint(position, MARKER_HEIGHT + 0.07), projectPoint(position, -1)]),
  );
  return (
    <>
      <Path
        d={guides.join('')}
        stroke={primary}
        strokeOpacity={0.6}
        strokeDasharray="3 4"
        testID="marker-guides"
      />
      <Path d={arrows.join('')} fill={primary} stroke={primary} strokeWidth={1.4} strokeLinejoin="round" />
      <MathLabel
        x={center.x}
        y={center.y - 9 - fontSize / 2}
        source={tex`λ = \text{${formatNumber(wavelength)}}`}
        color="primary"
        fontSize={fontSize}
      />
    </>
  );
});

/** The directions of E, B and S = E × B at a crest. */
const VectorTriad = memo(function VectorTriad({ isMean }: { readonly isMean: boolean }): ReactElement {
  const electricTip = offsetPoint(TRIAD_ORIGIN, ELECTRIC_DIRECTION, 0.36);
  const magneticTip = offsetPoint(TRIAD_ORIGIN, MAGNETIC_DIRECTION, 0.44);
  const poyntingTip = offsetPoint(TRIAD_ORIGIN, PROPAGATION_DIRECTION, 0.24);
  return (
    <>
      <Arrow start={TRIAD_ORIGIN} end={electricTip} color="positive" width={1.7} />
      <Arrow start={TRIAD_ORIGIN} end={magneticTip} color="negative" width={1.7} />
      <Arrow start={TRIAD_ORIGIN} end={poyntingTip} color="current" width={1.7} />
      <MathLabel
        x={electricTip.x + 7}
        y={electricTip.y + 7}
        source="E"
        color="positive"
        anchor="start"
        fontSize={16}
      />
      <MathLabel
        x={magneticTip.x - 4}
        y={magneticTip.y - 8}
        source="B"
        color="negative"
        anchor="end"
        fontSize={16}
      />
      <MathLabel
        x={poyntingTip.x + 4}
        y={poyntingTip.y}
        source={isMean ? '⟨S⟩' : 'S'}
        color="current"
        anchor="start"
        fontSize={16}
      />
    </>
  );
});

/** Returns the notice of slow motion, of a time average or of hidden fields, or undefined if none applies. */
function getNoticeText(
  { store, translate }: WaveProps,
  group: 'notices' | 'shortNotices',
): string | undefined {
  const { parameters, speed } = store;
  const timeScale = computeTimeScale(parameters.frequency * speed);
  if (timeScale < 1) {
    return translate(`${group}.slowed`, { speed: formatNumber(speed * timeScale, { significantDigits: 2 }) });
  }
  if (parameters.showsPoyntingVector && isEnergyFlashing(store)) {
    return translate(`${group}.meanEnergy`);
  }
  return parameters.showsElectricField || parameters.showsMagneticField
    ? undefined
    : translate(`${group}.wavefronts`);
}

export const Annotations = observer(function Annotations(props: WaveProps): ReactElement {
  const { store } = props;
  const { isPresenting } = useViewport();
  const { speedSymbol, showsPoyntingVector, isMean, notice } = selectValue(() => ({
    speedSymbol: getSpeedSymbol(store.parameters),
    showsPoyntingVector: store.parameters.showsPoyntingVector,
    isMean: isEnergyFlashing(store),
    notice: getNoticeText(props, isPresenting ? 'shortNotices' : 'notices'),
  }));
  return (
    <>
      <MathLabel x={AXIS_TIP.x - 4} y={AXIS_TIP.y + 18} source={speedSymbol} fontSize={22} />
      {showsPoyntingVector && <VectorTriad isMean={isMean} />}
      {notice !== undefined && <Badge {...BADGE_POSITION} text={notice} anchor="start" />}
    </>
  );
});
