import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { CanvasLayer } from '../../drawing/CanvasLayer';
import { DotGrid } from '../../drawing/DotGrid';
import { Annotations, WavelengthMarker } from './Annotations';
import { FieldPlanes } from './FieldPlanes';
import { AXIS_LENGTH, CANVAS_SIZE, projectPoint } from './projection';
import { TravelingWave } from './TravelingWave';
import type { WaveProps } from './types';

/** Room for the stroke and the marker dots at the largest amplitude. */
const WAVE_MARGIN = 5;
const WAVE_TOP = projectPoint(0, 1).y - WAVE_MARGIN;
const WAVE_BOTTOM = projectPoint(AXIS_LENGTH, -1).y + WAVE_MARGIN;
const WAVE_BOUNDS = { x: 0, y: WAVE_TOP, width: CANVAS_SIZE.width, height: WAVE_BOTTOM - WAVE_TOP };

export const WaveCanvas = observer(function WaveCanvas(props: WaveProps): ReactElement {
  return (
    <>
      <DotGrid />
      <CanvasLayer>
        <FieldPlanes {...props} />
        <WavelengthMarker {...props} />
        <Annotations {...props} />
      </CanvasLayer>
      <CanvasLayer bounds={WAVE_BOUNDS} maximumPixelRatio={2}>
        {/* A loaded state is drawn at exactly its saved phase. */}
        <TravelingWave key={props.store.loadCount} {...props} />
      </CanvasLayer>
    </>
  );
});
