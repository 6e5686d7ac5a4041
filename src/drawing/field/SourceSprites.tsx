import { observer } from 'mobx-react-lite';
import { type ComponentType, memo, type PropsWithChildren, type ReactElement, useState } from 'react';
import { Animated } from 'react-native';
import type { PlacedSource } from '../../physics/field/arrangement';
import { Sprite } from './Sprite';
import type { FieldController } from './types';
import { useSpring } from './useSpring';

const INITIAL_SCALE = 0.3;

export interface SourceSymbolProps<Source> {
  readonly source: Source;
  readonly isSelected: boolean;
}

interface SourceSpriteProps extends SourceSymbolProps<PlacedSource> {
  readonly SourceSymbol: ComponentType<SourceSymbolProps<PlacedSource>>;
  readonly isNew: boolean;
}

function ScaleIn({ children }: PropsWithChildren): ReactElement {
  return (
    <Animated.View style={{ transform: [{ scale: useSpring(1, INITIAL_SCALE) }] }}>{children}</Animated.View>
  );
}

const SourceSprite = memo(function SourceSprite({
  source,
  isSelected,
  SourceSymbol,
  isNew,
}: SourceSpriteProps): ReactElement {
  const [isAnimated] = useState(isNew);
  const symbol = <SourceSymbol source={source} isSelected={isSelected} />;
  return (
    <Sprite position={source} testID={`source-${source.id}`}>
      {isAnimated ? <ScaleIn>{symbol}</ScaleIn> : symbol}
    </Sprite>
  );
});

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
        <SourceSprite
          key={source.id}
          source={source}
          isSelected={source.id === selectedId}
          isNew={!initialSources.includes(source)}
          // `memo` erases the type parameter. The symbol only ever receives this list's own sources.
          SourceSymbol={SourceSymbol as SourceSpriteProps['SourceSymbol']}
        />
      ))}
    </>
  );
});
