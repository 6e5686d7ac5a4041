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

function selectPlateWidth({ store }: CapacitorStoreProps): number {
  return selectValue(() => computePlateWidth(store.parameters.capacitance));
}

/** Each sign stands for a held charge, in coulombs, so the signs stay when V₀ or C changes and Q does not. */
function useChargePerSign({ store }: CapacitorStoreProps): number {
  return useHeldScale(() => {
    const { capacitance, sourceVoltage } = store.parameters;
    return Math.max(capacitance * sourceVoltage, store.model.segmentStartCharge) / SIGNS_PER_ROW;
  });
}

/** The count is limited to two rows, since the sampled charge can predate `chargePerSign` during a drag. */
function countSigns({ store }: CapacitorStoreProps, chargePerSign: number): number {
  return Math.min(
    2 * SIGNS_PER_ROW,
    Math.round(getLiveSample(store.textStates.labels).charge / chargePerSign),
  );
}

const LivePlates = observer(function LivePlates(props: CapacitorStoreProps): ReactElement {
  return <Plates width={selectPlateWidth(props)} />;
});

const LiveTint = observer(function LiveTint(props: CapacitorStoreProps): ReactElement {
  const intensity = selectFraction(() => 1 - Math.exp(-getLiveSample(props.store).voltage / TINT_VOLTAGE));
  return <PlateTint width={selectPlateWidth(props)} intensity={intensity} />;
});

const LiveCharges = observer(function LiveCharges(props: CapacitorStoreProps): ReactElement {
  const chargePerSign = useChargePerSign(props);
  return (
    <PlateCharges
      width={selectPlateWidth(props)}
      signCount={selectValue(() => countSigns(props, chargePerSign))}
    />
  );
});

const PlateLabels = observer(function PlateLabels(props: CapacitorProps): ReactElement {
  const { translate } = props;
  const chargePerSign = useChargePerSign(props);
  const width = selectPlateWidth(props);
  const hasField = selectValue(() => countSigns(props, chargePerSign) > 0);
  const { x, y } = CAPACITOR_CENTER;
  return (
    <>
      {hasField && <MathLabel x={x + width / 2 + 9} y={y} source="E" color="positive" fontSize={16} />}
      <TextLabel
        x={x - width / 2 - 10}
        y={y + 32}
        text={translate('canvas.signKey', { charge: formatQuantity(chargePerSign, 'C') })}
        anchor="end"
        fontSize={12}
      />
    </>
  );
});

export function LiveCapacitor(props: CapacitorProps): ReactElement {
  const { store } = props;
  const { isPresenting } = useViewport();
  return (
    <>
      <CanvasLayer bounds={PLATE_BOUNDS}>
        <LivePlates store={store} />
        <LiveTint store={store} />
        <LiveCharges store={store} />
      </CanvasLayer>
      {!isPresenting && (
        <CanvasLayer>
          <PlateLabels {...props} />
        </CanvasLayer>
      )}
    </>
  );
}
