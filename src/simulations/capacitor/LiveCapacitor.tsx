import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { CanvasLayer } from '../../drawing/CanvasLayer';
import { MathLabel, TextLabel } from '../../drawing/labels';
import { useViewport } from '../../drawing/viewport';
import { formatQuantity } from '../../i18n/formatQuantity';
import { selectFraction, selectValue } from '../../stores/selectValue';
import { CAPACITOR_CENTER, PLATE_BOUNDS } from './geometry';
import { getLiveSample } from './model';
import { computePlateWidth, PlateCharges, Plates, PlateTint, SIGNS_PER_ROW } from './Plates';
import type { CapacitorProps, CapacitorStoreProps } from './types';
import { useHeldScale } from './useHeldScale';

/** The capacitor voltage at which the plates have 63% of their full color. */
const TINT_VOLTAGE = 0.4;

interface LivePlatesProps extends CapacitorStoreProps {
  readonly width: number;
}

interface SignProps extends LivePlatesProps {
  /** In coulombs. */
  readonly chargePerSign: number;
}

/** The count is limited to two rows, since the sampled charge can predate `chargePerSign` during a drag. */
function countSigns({ store, chargePerSign }: SignProps): number {
  return Math.min(2 * SIGNS_PER_ROW, Math.round(getLiveSample(store.sampledState).charge / chargePerSign));
}

const LiveTint = observer(function LiveTint({ store, width }: LivePlatesProps): ReactElement {
  const intensity = selectFraction(() => 1 - Math.exp(-getLiveSample(store).voltage / TINT_VOLTAGE));
  return <PlateTint width={width} intensity={intensity} />;
});

const LiveCharges = observer(function LiveCharges(props: SignProps): ReactElement {
  return <PlateCharges width={props.width} signCount={selectValue(() => countSigns(props))} />;
});

const PlateLayers = observer(function PlateLayers(props: CapacitorProps & SignProps): ReactElement {
  const { store, translate, width, chargePerSign } = props;
  const { isPresenting } = useViewport();
  const hasField = selectValue(() => countSigns(props) > 0);
  const { x, y } = CAPACITOR_CENTER;
  return (
    <>
      <CanvasLayer bounds={PLATE_BOUNDS}>
        <Plates width={width} />
        <LiveTint store={store} width={width} />
        <LiveCharges {...props} />
      </CanvasLayer>
      {!isPresenting && (
        <CanvasLayer>
          {hasField && <MathLabel x={x + width / 2 + 9} y={y} source="E" color="positive" fontSize={16} />}
          <TextLabel
            x={x - width / 2 - 10}
            y={y + 32}
            text={translate('canvas.signKey', { charge: formatQuantity(chargePerSign, 'C') })}
            anchor="end"
            fontSize={12}
          />
        </CanvasLayer>
      )}
    </>
  );
});

/** Each sign stands for a held amount of charge, so the signs stay when V₀ or C changes and Q does not. */
export const LiveCapacitor = observer(function LiveCapacitor(props: CapacitorProps): ReactElement {
  const { store } = props;
  const { capacitance, sourceVoltage } = store.parameters;
  const peakCharge = selectValue(() => Math.max(capacitance * sourceVoltage, store.model.segmentStartCharge));
  const chargePerSign = useHeldScale(peakCharge / SIGNS_PER_ROW);
  return <PlateLayers {...props} width={computePlateWidth(capacitance)} chargePerSign={chargePerSign} />;
});
