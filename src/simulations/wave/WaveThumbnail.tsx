import type { ReactElement } from 'react';
import { G } from 'react-native-svg';
import { CrossedFields } from './CrossedFields';

const WAVEFORM = { wavelength: 1.125, amplitude: 0.62, cycleCount: 0.25 };

export function WaveThumbnail(): ReactElement {
  return (
    <G transform="translate(-7 -36) scale(0.5)">
      <CrossedFields
        waveform={WAVEFORM}
        showsElectricField
        showsMagneticField
        isMuted={false}
        strokeWidth={3.6}
      />
    </G>
  );
}
