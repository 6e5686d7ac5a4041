import { formatNumber, formatQuantity } from '../../i18n/formatQuantity';
import { getInducedPoles } from './faraday';
import { computePeakEmf } from './measurement';
import { getEmf, getMeasurement } from './model';
import type { InductionContext } from './types';

const CENTIMETERS_PER_METER = 100;

function describeStillMagnet({ model, translate }: InductionContext): string {
  const distance = Math.round(CENTIMETERS_PER_METER * Math.abs(model.magnetPosition));
  const side = model.magnetPosition < 0 ? 'left' : 'right';
  const position = translate(`description.${distance === 0 ? 'centered' : side}`, { distance });
  const { peak } = getMeasurement(model);
  const peakEmf = formatQuantity(Math.abs(computePeakEmf(peak)), 'V');
  return peak ? translate('description.withPeak', { position, peakEmf }) : position;
}

/** Has no numbers, so that it changes only when the magnet or the current reverses. */
function describeMovingMagnet(context: InductionContext): string {
  const { model, translate } = context;
  const emf = getEmf(context);
  return translate('description.moving', {
    direction: translate(`description.${getMeasurement(model).velocity < 0 ? 'leftward' : 'rightward'}`),
    deflection: translate(`description.${emf < 0 ? 'leftward' : 'rightward'}`),
    pole: translate(`description.${getInducedPoles(emf).left}`),
  });
}

export function describeState(context: InductionContext): string {
  const { parameters, translate } = context;
  return translate('description.apparatus', {
    turnCount: formatNumber(parameters.turnCount),
    pole: translate(`description.${parameters.leadingPole}`),
    magnet: getEmf(context) === 0 ? describeStillMagnet(context) : describeMovingMagnet(context),
  });
}
