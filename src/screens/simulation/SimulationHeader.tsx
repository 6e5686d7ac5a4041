import Bookmark from 'lucide-react-native/icons/bookmark';
import Info from 'lucide-react-native/icons/info';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSimulationTranslate, useTranslate } from '../../i18n/localizationContext';
import { useAppNavigation } from '../routes';
import type { SimulationStoreProps } from './simulationContext';

export function SimulationHeader({ store }: SimulationStoreProps): ReactElement {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  return (
    <ScreenHeader title={useSimulationTranslate(store.type)('title')} onBack={navigation.goBack}>
      <IconButton
        icon={Info}
        label={translate('toolbar.explanation')}
        onPress={() => navigation.navigate('Explanation')}
        testID="open-explanation"
      />
      <IconButton
        icon={Bookmark}
        label={translate('toolbar.presets')}
        onPress={() => navigation.navigate('Presets')}
        testID="open-presets"
      />
      <IconButton icon={RotateCcw} label={translate('toolbar.reset')} onPress={store.reset} testID="reset" />
    </ScreenHeader>
  );
}
