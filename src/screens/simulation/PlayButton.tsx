import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { useTranslate } from '../../i18n/localizationContext';
import type { SimulationStoreProps } from './simulationContext';

export const PlayButton = observer(function PlayButton({ store }: SimulationStoreProps): ReactElement {
  const translate = useTranslate();
  return (
    <IconButton
      icon={store.isPaused ? Play : Pause}
      label={translate(store.isPaused ? 'toolbar.play' : 'toolbar.pause')}
      color="onPrimary"
      backgroundColor="primary"
      onPress={() => store.setPaused(!store.isPaused)}
      testID="toggle-pause"
    />
  );
});
