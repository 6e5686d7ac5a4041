import { observer } from 'mobx-react-lite';
import { type ComponentType, memo, type PropsWithChildren, type ReactElement, useState } from 'react';
import { Animated } from 'react-native';
import type { PlacedSource } from '../../physics/field/arrangement';
import { PIVOT_STYLE, Sprite } from './Sprite';
import type { FieldController } from './types';
import { useSpring } from './useSpring';

const INITIAL_SCALE = 0.3;

export interface SourceSymbolProps<Source> {
  readonly source: Source;
  readonly isSelected: boolean;
}

interface SourceSpriteProps<Source> extends SourceSymbolProps<Source> {
  readonly SourceSymbol: ComponentType<SourceSymbolProps<Source>>;
  readonly isNew: boolean;
}

function ScaleIn({ children }: PropsWithChildren): ReactElement {
  const scale = useSpring(1, INITIAL_SCALE);
  return <Animated.View style={[PIVOT_STYLE, { transform: [{ scale }] }]}>{children}</Animated.View>;
}

function SourceSprite<Source extends PlacedSource>({
  source,
  isSelected,
  SourceSymbol,
  isNew,
}: SourceSpriteProps<Source>): ReactElement {
  const [isAnimated] = useState(isNew);
  const symbol = <SourceSymbol source={source} isSelected={isSelected} />;
  return (
    <Sprite position={source} testID={`source-${source.id}`}>
      {isAnimated ? <ScaleIn>{symbol}</ScaleIn> : symbol}
    </Sprite>
  );
}

// The cast restores the type parameter that `memo` erases.
const MemoizedSourceSprite = memo(SourceSprite) as typeof SourceSprite;

interface SourceSpritesProps<Source extends PlacedSource> {
  readonly store: FieldController<Source>;
  readonly SourceSymbol: ComponentType<SourceSymbolProps<Source>>;
}

/** The charges or magnets. Those that are added after this component mounts scale in. */
export const SourceSprites = observer(function SourceSprites<Source extends PlacedSource>({
  store,
  SourceSymbol,
}: SourceSpritesProps<Source>): ReactElement {
  const { sources, selectedId } = store.model;
  const [initialSources] = useState(sources);
  return (
    <>
      {sources.map((source) => (
        <MemoizedSourceSprite
          key={source.id}
          source={source}
          isSelected={source.id === selectedId}
          isNew={!initialSources.includes(source)}
          SourceSymbol={SourceSymbol}
        />
      ))}
    </>
  );
});
