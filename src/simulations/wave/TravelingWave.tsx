import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { Path } from 'react-native-svg';
import { createDotPath } from '../../drawing/paths';
import { offsetPoint } from '../../physics/vectors';
import { usePalette } from '../../theme/theme';
import { CrossedFields } from './CrossedFields';
import { computeTimeScale, DisplayedPhase } from './displayedPhase';
import { ELECTRIC_STYLE, type FieldStyle, MAGNETIC_STYLE } from './fieldStyles';
import { isEnergyFlashing, isFieldFlashing } from './flashLimits';
import { computeField, type Waveform } from './model';
import { AXIS_LENGTH, projectPoint } from './projection';
import type { WaveProps } from './types';
import {
  createCrestMarkerPath,
  createEnergyPaths,
  createMeanEnergyPaths,
  createWavefrontsPath,
  type EnergyPaths,
} from './wavePaths';

/** Below this wavelength the curves are close together, and are drawn thinner. */
const DENSE_WAVELENGTH = 0.45;
/** The distance from each end of the axis over which the crest marker fades, in length units. */
const FADE_LENGTH = 0.2;

interface WaveformProps {
  readonly waveform: Waveform;
}

/** The square that E and B span at one crest, which marks that crest as it moves at v = λf. */
function CrestMarker({ waveform }: WaveformProps): ReactElement {
  const { onSurface } = usePalette();
  const position = Math.min(waveform.wavelength * waveform.cycleCount, AXIS_LENGTH);
  const opacity = Math.min(position, AXIS_LENGTH - position, FADE_LENGTH) / FADE_LENGTH;
  return (
    <Path
      d={createCrestMarkerPath(position, waveform.amplitude)}
      fill={onSurface}
      fillOpacity={0.07 * opacity}
      stroke={onSurface}
      strokeOpacity={0.65 * opacity}
      strokeWidth={1.2}
      strokeLinejoin="round"
      testID="crest-marker"
    />
  );
}

/** The plane through every crest, which shows the wave while both fields are hidden. */
function Wavefronts({ waveform }: WaveformProps): ReactElement {
  const { primary } = usePalette();
  return (
    <Path
      d={createWavefrontsPath(waveform)}
      fill={primary}
      fillOpacity={0.1}
      stroke={primary}
      strokeOpacity={0.7}
      strokeWidth={1.2}
      strokeLinejoin="round"
      testID="wavefronts"
    />
  );
}

function EnergyBeam({ beam, arrowheads }: EnergyPaths): ReactElement {
  const palette = usePalette();
  return (
    <>
      <Path
        d={beam}
        fill={palette.glow}
        fillOpacity={0.42}
        stroke={palette.current}
        strokeLinejoin="round"
        testID="energy-beam"
      />
      <Path
        d={arrowheads}
        fill="none"
        stroke={palette.current}
        strokeWidth={2.6}
        strokeLinecap="round"
        strokeLinejoin="round"
        testID="energy-arrowheads"
      />
    </>
  );
}

/** The field at both ends of the wavelength marker. The two dots always move together. */
function MarkerDots({ waveform, field }: WaveformProps & { readonly field: FieldStyle }): ReactElement {
  const dots = [0, waveform.wavelength].map((position) =>
    createDotPath(offsetPoint(projectPoint(position), field.direction, computeField(waveform, position))),
  );
  return (
    <Path
      d={dots.join('')}
      stroke={usePalette().onSurface}
      strokeWidth={7}
      strokeLinecap="round"
      testID="marker-dots"
    />
  );
}

/** Everything that moves: at most twelve nodes. */
export const TravelingWave = observer(function TravelingWave({ store }: WaveProps): ReactElement {
  const { parameters, model, speed } = store;
  const { wavelength, amplitude, frequency, showsElectricField, showsMagneticField } = parameters;
  const [phase] = useState(() => new DisplayedPhase(model.cycleCount));
  const cycleCount = phase.advanceTo(model.cycleCount, computeTimeScale(frequency * speed), wavelength);
  const waveform = { wavelength, amplitude, cycleCount };
  const showsAnyField = showsElectricField || showsMagneticField;
  const createPaths = isEnergyFlashing(store) ? createMeanEnergyPaths : createEnergyPaths;
  return (
    <>
      {!showsAnyField && <Wavefronts waveform={waveform} />}
      <CrossedFields
        waveform={waveform}
        showsElectricField={showsElectricField}
        showsMagneticField={showsMagneticField}
        isMuted={isFieldFlashing(store)}
        strokeWidth={wavelength < DENSE_WAVELENGTH ? 1.7 : 2.4}
      />
      {showsAnyField && <CrestMarker waveform={waveform} />}
      {parameters.showsPoyntingVector && <EnergyBeam {...createPaths(waveform)} />}
      {showsAnyField && (
        <MarkerDots waveform={waveform} field={showsElectricField ? ELECTRIC_STYLE : MAGNETIC_STYLE} />
      )}
    </>
  );
});
