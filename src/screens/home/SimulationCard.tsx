import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from 'react-native-paper';
import Svg from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { THUMBNAIL_SIZE } from '../../drawing/viewport';
import { useSimulationTranslate } from '../../i18n/localizationContext';
import { CARD_RADIUS } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import type { SimulationDefinition, SimulationType } from '../../types/simulation';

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
  return (
    <Card mode="outlined" testID="surface" style={[styles.card, { width }]} contentStyle={styles.fill}>
      <Touchable
        aria-label={`${translate('title')}, ${translate('subject')}`}
        onPress={() => onOpen(type)}
        testID={`card-${type}`}
        style={[styles.fill, styles.button]}
      >
        <View aria-hidden style={[styles.picture, { backgroundColor: palette.canvas }]}>
          <Svg
            width={width}
            height={Math.floor((width * THUMBNAIL_SIZE.height) / THUMBNAIL_SIZE.width)}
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
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS },
  fill: { flexGrow: 1 },
  button: { borderRadius: CARD_RADIUS, overflow: 'hidden' },
  picture: { pointerEvents: 'none' },
  caption: { gap: 1, paddingLeft: 11, paddingRight: 4, paddingTop: 9, paddingBottom: 11 },
});
