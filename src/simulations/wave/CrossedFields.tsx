import { memo, type ReactElement } from 'react';
import { Arrow } from '../../drawing/symbols/Arrow';
import { FieldLobes } from './FieldLobes';
import { ELECTRIC_STYLE, MAGNETIC_STYLE } from './fieldStyles';
import type { Waveform } from './model';
import { AXIS_LENGTH, projectPoint } from './projection';

export const AXIS_TIP = projectPoint(AXIS_LENGTH + 0.38);
const AXIS_TAIL = projectPoint(-0.12);

const PropagationAxis = memo(function PropagationAxis({ width }: { readonly width: number }): ReactElement {
  return <Arrow start={AXIS_TAIL} end={AXIS_TIP} color="onSurface" width={width} />;
});

interface CrossedFieldsProps {
  readonly waveform: Waveform;
  readonly showsElectricField: boolean;
  readonly showsMagneticField: boolean;
  readonly isMuted: boolean;
  readonly strokeWidth: number;
}

/**
 * Both fields and their axis, from back to front. The viewer is at positive y and z, so the positive half of
 * each field covers the negative half of the other, and no other two halves overlap.
 */
export function CrossedFields({
  showsElectricField,
  showsMagneticField,
  ...lobeProps
}: CrossedFieldsProps): ReactElement {
  return (
    <>
      {showsMagneticField && <FieldLobes field={MAGNETIC_STYLE} sign={-1} {...lobeProps} />}
      {showsElectricField && <FieldLobes field={ELECTRIC_STYLE} sign={-1} {...lobeProps} />}
      {showsElectricField && <FieldLobes field={ELECTRIC_STYLE} sign={1} {...lobeProps} />}
      {showsMagneticField && <FieldLobes field={MAGNETIC_STYLE} sign={1} {...lobeProps} />}
      <PropagationAxis width={0.7 * lobeProps.strokeWidth} />
    </>
  );
}
