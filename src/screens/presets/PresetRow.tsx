import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useLocalization } from '../../i18n/localizationContext';
import type { ColorName } from '../../types/palette';
import type { Preset } from '../../types/storedData';

const THUMBNAIL_COLORS: readonly ColorName[] = [
  'voltage',
  'charge',
  'current',
  'negative',
  'positive',
  'flux',
  'copper',
];

/** The color depends on the ID alone, so a preset keeps it through renaming and across themes. */
function getThumbnailColor({ id }: Preset): ColorName {
  const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return THUMBNAIL_COLORS[checksum % THUMBNAIL_COLORS.length];
}

export type PresetAction = 'load' | 'rename' | 'delete';

interface PresetRowProps {
  readonly preset: Preset;
  readonly onAction: (action: PresetAction, preset: Preset) => void;
}

export const PresetRow = memo(function PresetRow({ preset, onAction }: PresetRowProps): ReactElement {
  const { translate, formatDate } = useLocalization();
  const { name } = preset;
  return (
    <View style={styles.row}>
      <ListRow
        title={name}
        description={formatDate(new Date(preset.createdAt))}
        leading={<IconTile backgroundColor={getThumbnailColor(preset)} />}
        hint={translate('presets.loadHint')}
        onPress={() => onAction('load', preset)}
        testID="load-preset"
      />
      <IconButton
        icon={Pencil}
        label={translate('presets.renameNamed', { name })}
        color="onSurfaceVariant"
        onPress={() => onAction('rename', preset)}
        testID="rename-preset"
      />
      <IconButton
        icon={Trash}
        label={translate('presets.deleteNamed', { name })}
        color="onSurfaceVariant"
        onPress={() => onAction('delete', preset)}
        testID="delete-preset"
      />
    </View>
  );
});

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', marginRight: -12 } });
