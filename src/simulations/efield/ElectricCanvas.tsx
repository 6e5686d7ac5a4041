import { observer } from 'mobx-react-lite';
import { memo, type ReactElement, useMemo } from 'react';
import { Circle } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { FieldCanvas } from '../../drawing/field/FieldCanvas';
import { projectPosition } from '../../drawing/field/projection';
import type { SourceSymbolProps } from '../../drawing/field/SourceSprites';
import { SpriteLayer } from '../../drawing/field/Sprite';
import type { FieldKind } from '../../drawing/field/types';
import { Charge as ChargeMark } from '../../drawing/symbols/Charge';
import { formatQuantity } from '../../i18n/formatQuantity';
import { COULOMB_LAW, type PointCharge } from '../../physics/field/coulombLaw';
import { selectValue } from '../../stores/selectValue';
import { usePalette } from '../../theme/theme';
import { createTouchRules } from './actions';
import { Equipotentials } from './Equipotentials';
import { type Charge, chooseEquipotentialInterval } from './model';
import { Probe } from './Probe';
import type { ElectricProps } from './types';

const CHARGE_RADIUS = 13.5;
const SELECTION_RADIUS = 22;

const ELECTRIC_FIELD: FieldKind<Charge, PointCharge> = {
  name: 'electric',
  law: COULOMB_LAW,
  projectSource: (charge) => {
    const { x, y } = projectPosition(charge);
    return { x, y, chargeSign: charge.chargeSign };
  },
};

const ChargeImage = memo(function ChargeImage(props: {
  readonly sign: 1 | -1;
  readonly isSelected: boolean;
}): ReactElement {
  const { canvas, onSurface } = usePalette();
  return (
    <SpriteLayer radius={SELECTION_RADIUS + 2}>
      {props.isSelected && (
        <Circle
          r={SELECTION_RADIUS}
          fill={canvas}
          fillOpacity={0.85}
          stroke={onSurface}
          strokeWidth={2.2}
          testID="selection-ring"
        />
      )}
      <ChargeMark x={0} y={0} sign={props.sign} radius={CHARGE_RADIUS} />
    </SpriteLayer>
  );
});

function ChargeSymbol({ source, isSelected }: SourceSymbolProps<Charge>): ReactElement {
  return <ChargeImage sign={source.chargeSign} isSelected={isSelected} />;
}

/** The hint's text, with each sign in the color of its charge. */
function GestureHint({ text }: { readonly text: string }): ReactElement[] {
  return text.split(/([+−])/).map((part, index) => (
    <AppText
      key={index}
      variant={part.length === 1 ? 'button' : 'label'}
      color={part === '+' ? 'positive' : part === '−' ? 'negative' : 'onSurfaceVariant'}
      maxFontSizeMultiplier={1.5}
    >
      {part}
    </AppText>
  ));
}

export const ElectricCanvas = observer(function ElectricCanvas({
  store,
  translate,
}: ElectricProps): ReactElement {
  const rules = useMemo(() => createTouchRules({ store, translate }), [store, translate]);
  const { showsEquipotentials } = store.parameters;
  const interval = selectValue(() => formatQuantity(chooseEquipotentialInterval(store.model.sources), 'V'));
  return (
    <FieldCanvas<Charge, PointCharge>
      store={store}
      translate={translate}
      kind={ELECTRIC_FIELD}
      rules={rules}
      SourceSymbol={ChargeSymbol}
      Overlay={showsEquipotentials ? Equipotentials : undefined}
      contourCaption={showsEquipotentials ? translate('canvas.contourInterval', { interval }) : undefined}
      probe={<Probe store={store} />}
      gestureHint={<GestureHint text={translate('canvas.gestures')} />}
    />
  );
});
