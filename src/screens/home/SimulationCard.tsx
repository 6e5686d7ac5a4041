import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { THUMBNAIL_SIZE } from '../../drawing/viewport';
import { useSimulationTranslate } from '../../i18n/localizationContext';
import { CARD_RADIUS } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import type { SimulationDefinition, SimulationType } from '../../types/simulation';

const BORDER_WIDTH = 1;

interface SimulationCardProps {
  readonly definition: SimulationDefinition;
  readonly width: number;
  readonly onOpen: (type: SimulationType) => void;
}

export const SimulationCard = memo(function SimulationCard({
  definition,
  width,
  onOpen,
}: SimulationCardProps): ReactElement {
  const { type, Thumbnail } = definition;
  const translate = useSimulationTranslate(type);
  const palette = usePalette();
  const pictureWidth = width - 2 * BORDER_WIDTH;
  return (
    <Touchable
      aria-label={`${translate('title')}, ${translate('subject')}`}
      onPress={() => onOpen(type)}
      testID={`card-${type}`}
      style={[styles.card, { width, backgroundColor: palette.surface, borderColor: palette.outline }]}
    >
      <View aria-hidden style={[styles.picture, { backgroundColor: palette.canvas }]}>
        <Svg
          width={pictureWidth}
          height={Math.floor((pictureWidth * THUMBNAIL_SIZE.height) / THUMBNAIL_SIZE.width)}
          viewBox={`0 0 ${THUMBNAIL_SIZE.width} ${THUMBNAIL_SIZE.height}`}
          preserveAspectRatio="xMidYMid slice"
        >
          <Thumbnail />
        </Svg>
      </View>
      <View style={styles.caption}>
        <AppText variant="subtitle">{translate('title')}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {translate('subject')}
        </AppText>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, borderWidth: BORDER_WIDTH, overflow: 'hidden' },
  picture: { pointerEvents: 'none' },
  caption: { gap: 1, paddingLeft: 11, paddingRight: 4, paddingTop: 9, paddingBottom: 11 },
});
