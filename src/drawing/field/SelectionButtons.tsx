import type { LucideIcon } from 'lucide-react-native';
import Trash from 'lucide-react-native/icons/trash-2';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import type { PlacedSource } from '../../physics/field/arrangement';
import { getSelectionActions } from './fieldActions';
import type { FieldProps } from './types';

interface SelectionButtonsProps<Source extends PlacedSource> extends FieldProps<Source> {
  readonly reverseSource: (source: Source) => Source;
  readonly reverseIcon: LucideIcon;
}

/** The toolbar's buttons for the selected source, with the test IDs `reverse-source` and `remove-source`. */
export const SelectionButtons = observer(function SelectionButtons<Source extends PlacedSource>(
  props: SelectionButtonsProps<Source>,
): ReactElement {
  return (
    <>
      {getSelectionActions(props, props.reverseSource).map(({ name, label, perform }) => (
        <IconButton
          key={name}
          icon={name === 'remove' ? Trash : props.reverseIcon}
          label={label}
          color={name === 'remove' ? 'error' : 'primary'}
          backgroundColor="surfaceVariant"
          onPress={perform}
          testID={`${name}-source`}
        />
      ))}
    </>
  );
});
