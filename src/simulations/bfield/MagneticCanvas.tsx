import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { observer } from 'mobx-react-lite';
import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-svg';
import { FieldCanvas } from '../../drawing/field/FieldCanvas';
import { projectPosition, projectVector } from '../../drawing/field/projection';
import type { SourceSymbolProps } from '../../drawing/field/SourceSprites';
import { Sprite, SpriteLayer } from '../../drawing/field/Sprite';
import type { FieldKind } from '../../drawing/field/types';
import { Magnet as MagnetMark } from '../../drawing/symbols/Magnet';
import { findSelectedSource } from '../../physics/field/arrangement';
import { type Dipole, DIPOLE_LAW } from '../../physics/field/dipoleLaw';
import { usePalette } from '../../theme/theme';
import { createTouchRules } from './actions';
import { Compass } from './Compass';
import { HANDLE_DISTANCE, locateHandle, MAGNET_SIZE } from './geometry';
import type { Magnet } from './model';
import { NeedleGrid } from './NeedleGrid';
import type { MagneticProps } from './types';

/** In points. */
const HANDLE_SIZE = 28;

const MAGNETIC_FIELD: FieldKind<Magnet, Dipole> = {
  name: 'magnetic',
  law: DIPOLE_LAW,
  projectSource: (magnet) => {
    const { x, y } = projectPosition(magnet);
    const moment = projectVector(magnet.angle, magnet.strength);
    return { x, y, momentX: moment.x, momentY: moment.y };
  },
};

const MagnetImage = memo(function MagnetImage({ angle }: Pick<Magnet, 'angle'>): ReactElement {
  return (
    <SpriteLayer radius={MAGNET_SIZE.length / 2 + 4}>
      <MagnetMark x={0} y={0} angle={angle} {...MAGNET_SIZE} />
    </SpriteLayer>
  );
});

/** The circle along which the handle travels. */
const SelectionRing = memo(function SelectionRing(): ReactElement {
  return (
    <SpriteLayer radius={HANDLE_DISTANCE + 2}>
      <Circle
        r={HANDLE_DISTANCE}
        fill="none"
        stroke={usePalette().onSurface}
        strokeOpacity={0.85}
        strokeWidth={1.5}
        strokeDasharray={[4, 5]}
        testID="selection-ring"
      />
    </SpriteLayer>
  );
});

function MagnetSymbol({ source, isSelected }: SourceSymbolProps<Magnet>): ReactElement {
  return (
    <>
      {isSelected && <SelectionRing />}
      <MagnetImage angle={source.angle} />
    </>
  );
}

const HandleIcon = memo(function HandleIcon(): ReactElement {
  const { onSurface, canvas } = usePalette();
  return (
    <View style={[styles.handle, { backgroundColor: onSurface }]}>
      <RotateCcw size={16} color={canvas} strokeWidth={2.6} />
    </View>
  );
});

const RotationHandle = observer(function RotationHandle({
  store,
}: Pick<MagneticProps, 'store'>): ReactElement | null {
  const magnet = findSelectedSource(store.model);
  return magnet ? (
    <Sprite position={locateHandle(magnet)} testID="rotation-handle">
      <HandleIcon />
    </Sprite>
  ) : null;
});

export const MagneticCanvas = observer(function MagneticCanvas({
  store,
  translate,
}: MagneticProps): ReactElement {
  const rules = useMemo(() => createTouchRules({ store, translate }), [store, translate]);
  return (
    <FieldCanvas<Magnet, Dipole>
      store={store}
      translate={translate}
      kind={MAGNETIC_FIELD}
      rules={rules}
      SourceSymbol={MagnetSymbol}
      Overlay={store.parameters.showsNeedles ? NeedleGrid : undefined}
      probe={<Compass store={store} />}
      handle={<RotationHandle store={store} />}
      gestureHint={translate('canvas.gestures')}
    />
  );
});

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    left: -HANDLE_SIZE / 2,
    top: -HANDLE_SIZE / 2,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: HANDLE_SIZE / 2,
  },
});
