import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { Badge, MathLabel, TextLabel, useLabelFontSize } from '../../drawing/labels';
import { createPolylinePath } from '../../drawing/paths';
import { Arrow } from '../../drawing/symbols/Arrow';
import { Charge } from '../../drawing/symbols/Charge';
import { useViewport } from '../../drawing/viewport';
import { offsetPoint } from '../../physics/vectors';
import { selectValue } from '../../stores/selectValue';
import { usePalette } from '../../theme/theme';
import { FieldSymbols } from './FieldSymbols';
import { BOTTOM, CANVAS_SIZE, CENTER, DEPTH_DIRECTION, LEFT, TOP } from './geometry';
import { computeSigns, isOverheating } from './model';
import type { HallProps } from './types';

const MARGIN = 5;
const HEADER_Y = 21;
/** Perpendicular to `DEPTH_DIRECTION`, away from the slab's upper left edge. */
const DIMENSION_NORMAL = { x: DEPTH_DIRECTION.y, y: -DEPTH_DIRECTION.x };
const DIMENSION_OFFSET = 8;
const TICK_HALF_LENGTH = 3.5;
const FIELD_ARROW = { center: { x: 84, y: HEADER_Y + 2 }, halfLength: 13 };
const CURRENT_ARROW = { center: { x: LEFT / 2, y: CENTER.y - 14 }, halfLength: 15 };

/** The dimension line of the thickness, parallel to the field's arrow. */
export function ThicknessDimension({ depth }: { readonly depth: number }): ReactElement {
  const start = offsetPoint({ x: LEFT, y: TOP }, DIMENSION_NORMAL, DIMENSION_OFFSET);
  const end = offsetPoint(start, DEPTH_DIRECTION, depth);
  const ticks = [start, end].map((point) =>
    createPolylinePath(
      [-TICK_HALF_LENGTH, TICK_HALF_LENGTH].map((offset) => offsetPoint(point, DIMENSION_NORMAL, offset)),
    ),
  );
  return (
    <>
      <Path
        d={createPolylinePath([start, end]) + ticks.join('')}
        stroke={usePalette().onSurface}
        strokeWidth={1.3}
        strokeLinecap="round"
        testID="thickness-dimension"
      />
      <MathLabel
        {...offsetPoint(offsetPoint(start, DEPTH_DIRECTION, depth / 2), DIMENSION_NORMAL, 14)}
        source="t"
      />
    </>
  );
}

const FieldLegend = observer(function FieldLegend({ store, translate }: HallProps): ReactElement {
  const fieldSign = selectValue(() => store.parameters.fieldSign);
  const { center, halfLength } = FIELD_ARROW;
  return (
    <>
      <G testID="field-arrow">
        <Arrow
          start={offsetPoint(center, DEPTH_DIRECTION, fieldSign * halfLength)}
          end={offsetPoint(center, DEPTH_DIRECTION, -fieldSign * halfLength)}
          color="flux"
        />
      </G>
      <MathLabel x={center.x + 25} y={HEADER_Y} source="B" color="flux" />
      <FieldSymbols centers={[{ x: center.x + 46, y: HEADER_Y }]} fieldSign={fieldSign} radius={7} />
      {!useViewport().isPresenting && (
        <TextLabel
          x={center.x + 59}
          y={HEADER_Y}
          text={translate(`canvas.field.${fieldSign}`)}
          anchor="start"
        />
      )}
    </>
  );
});

const CurrentArrow = observer(function CurrentArrow({ store }: HallProps): ReactElement {
  const direction = { x: selectValue(() => store.parameters.currentSign), y: 0 };
  const { center, halfLength } = CURRENT_ARROW;
  return (
    <>
      <G testID="current-arrow">
        <Arrow
          start={offsetPoint(center, direction, -halfLength)}
          end={offsetPoint(center, direction, halfLength)}
          color="current"
        />
      </G>
      <MathLabel x={center.x} y={center.y - 18} source="I" color="current" />
    </>
  );
});

/** The carriers' name and the overheating caption. Presentation mode has room for only one of them. */
const Captions = observer(function Captions({ store, translate }: HallProps): ReactElement {
  const carrierType = selectValue(() => store.parameters.carrierType);
  const carrierSign = selectValue(() => computeSigns(store.parameters).carrierCharge);
  const showsWarning = selectValue(() => isOverheating(store.parameters));
  const { isPresenting } = useViewport();
  const lineHeight = 1.2 * useLabelFontSize(13);
  const legendY = BOTTOM + 1 + lineHeight;
  const lastLineY = CANVAS_SIZE.height - MARGIN - lineHeight / 2;
  const warningProps = { x: isPresenting ? MARGIN : LEFT, color: 'error', anchor: 'start' } as const;
  return (
    <>
      {!(isPresenting && showsWarning) && (
        <>
          <Charge x={LEFT + 7} y={legendY} sign={carrierSign} radius={7} />
          <TextLabel
            x={LEFT + 20}
            y={legendY}
            text={translate(`parameters.carrierType.${carrierType}`)}
            anchor="start"
          />
        </>
      )}
      {showsWarning && (
        <G testID="overheating-caption">
          <TextLabel
            y={lastLineY - lineHeight}
            text={translate('canvas.overheating.firstLine')}
            {...warningProps}
          />
          <TextLabel y={lastLineY} text={translate('canvas.overheating.secondLine')} {...warningProps} />
        </G>
      )}
    </>
  );
});

export function Annotations(props: HallProps): ReactElement {
  const badgeText = props.translate(
    useViewport().isPresenting ? 'canvas.shortScaleNotice' : 'canvas.scaleNotice',
  );
  return (
    <>
      <FieldLegend {...props} />
      <Badge x={CANVAS_SIZE.width - MARGIN} y={HEADER_Y} text={badgeText} anchor="end" />
      <CurrentArrow {...props} />
      <Captions {...props} />
    </>
  );
}
