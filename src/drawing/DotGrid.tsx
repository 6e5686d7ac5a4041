import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { createIndices } from '../physics/scalars';
import { usePalette } from '../theme/theme';
import { CanvasLayer } from './CanvasLayer';
import { useViewport } from './viewport';

const SPACING = 20;

/** The faint backdrop of an apparatus canvas. */
export const DotGrid = memo(function DotGrid(): ReactElement {
  const { x, y, width, height } = useViewport().visibleBounds;
  const [left, top] = [x, y].map((edge) => Math.floor(edge / SPACING) * SPACING + SPACING / 2);
  const rows = createIndices(Math.ceil(height / SPACING) + 1).map(
    (row) => `M${left} ${top + row * SPACING}h${Math.ceil(width) + SPACING}`,
  );
  return (
    <CanvasLayer>
      <Path
        d={rows.join('')}
        stroke={usePalette().outline}
        strokeOpacity={0.6}
        strokeWidth={1.3}
        strokeLinecap="round"
        strokeDasharray={[0.1, SPACING - 0.1]}
      />
    </CanvasLayer>
  );
});
