import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { CanvasLayer } from '../../drawing/CanvasLayer';
import { DotGrid } from '../../drawing/DotGrid';
import { Badge, MathLabel, TextLabel } from '../../drawing/labels';
import { useViewport } from '../../drawing/viewport';
import { selectValue } from '../../stores/selectValue';
import { usePalette } from '../../theme/theme';
import { isPowerFlashing } from './displayScales';
import { LOAD_ARROW_CENTER, LoadCircuit } from './LoadCircuit';
import { isSlowMotion } from './model';
import { Rotor } from './Rotor';
import { Stator } from './Stator';
import type { GeneratorProps } from './types';

export const CANVAS_SIZE = { width: 400, height: 280 };

const ROTOR_BOUNDS = { x: 110, y: 4, width: 188, height: 262 };
/** From the label to each slip ring. */
const RING_LEADER_PATH = 'M180 212L166 226L180 240';
const MAXIMUM_LONG_NOTICE_FONT_SIZE = 14;
const NOTICE_POSITIONS = {
  long: { slowMotion: { x: 8, y: 260, anchor: 'start' }, meanBrightness: { x: 336, y: 269 } },
  short: { slowMotion: { x: 8, y: 240, anchor: 'start' }, meanBrightness: { x: 316, y: 264, anchor: 'end' } },
} as const;

const LiveStator = observer(function LiveStator({ store }: GeneratorProps): ReactElement {
  return <Stator fluxDensity={store.parameters.fluxDensity} />;
});

const LiveRotor = observer(function LiveRotor({ store }: GeneratorProps): ReactElement {
  const { turnCount, fluxDensity } = store.parameters;
  return (
    <Rotor
      phase={store.model.phase}
      turnCount={turnCount}
      fluxDensity={fluxDensity}
      isTintSteady={isPowerFlashing(store)}
      loadArrowCenter={LOAD_ARROW_CENTER}
    />
  );
});

function PartLabels({ translate }: GeneratorProps): ReactElement {
  return (
    <>
      <Path d={RING_LEADER_PATH} fill="none" stroke={usePalette().wire} strokeLinejoin="round" />
      <TextLabel x={160} y={226} text={translate('canvas.slipRings')} anchor="end" />
      <TextLabel x={238} y={262} text={translate('canvas.brush')} />
    </>
  );
}

/** Says where the picture departs from true time. Enlarged text has room for one word each. */
const Notices = observer(function Notices({ store, translate }: GeneratorProps): ReactElement {
  const isSlowed = selectValue(() => isSlowMotion(store.parameters));
  const isLampAveraged = selectValue(() => isPowerFlashing(store));
  const variant = useViewport().minimumFontSize > MAXIMUM_LONG_NOTICE_FONT_SIZE ? 'short' : 'long';
  const { slowMotion, meanBrightness } = NOTICE_POSITIONS[variant];
  return (
    <>
      {isSlowed && <Badge {...slowMotion} text={translate(`canvas.slowMotion.${variant}`)} />}
      {isLampAveraged && (
        <TextLabel
          {...meanBrightness}
          text={translate(`canvas.meanBrightness.${variant}`)}
          color="onSurface"
          fontSize={12}
        />
      )}
    </>
  );
});

export function GeneratorCanvas(props: GeneratorProps): ReactElement {
  const { isPresenting } = useViewport();
  return (
    <>
      <DotGrid />
      <CanvasLayer>
        <LiveStator {...props} />
      </CanvasLayer>
      <CanvasLayer bounds={ROTOR_BOUNDS}>
        <LiveRotor {...props} />
      </CanvasLayer>
      <LoadCircuit {...props} />
      <CanvasLayer>
        <MathLabel x={116} y={46} source="B" color="flux" />
        <MathLabel x={250} y={18} source="ω" color="primary" />
        <MathLabel x={LOAD_ARROW_CENTER.x + 31} y={LOAD_ARROW_CENTER.y - 1} source="I" color="current" />
        {!isPresenting && <PartLabels {...props} />}
        <Notices {...props} />
      </CanvasLayer>
    </>
  );
}
