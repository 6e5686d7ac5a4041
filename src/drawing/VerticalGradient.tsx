import { memo, type ReactElement } from 'react';
import { Defs, LinearGradient, Stop } from 'react-native-svg';

interface VerticalGradientProps {
  readonly id: string;
  readonly topColor: string;
  readonly topOpacity: number;
  readonly bottomColor?: string;
  readonly bottomOpacity: number;
}

/** Defines a gradient over a shape's height. It does not render again when the shape does. */
export const VerticalGradient = memo(function VerticalGradient(props: VerticalGradientProps): ReactElement {
  const { id, topColor, topOpacity, bottomColor = topColor, bottomOpacity } = props;
  return (
    <Defs>
      <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
        <Stop offset={0} stopColor={topColor} stopOpacity={topOpacity} />
        <Stop offset={1} stopColor={bottomColor} stopOpacity={bottomOpacity} />
      </LinearGradient>
    </Defs>
  );
});
