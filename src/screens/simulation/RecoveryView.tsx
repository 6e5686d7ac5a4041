import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { MessageBlock } from '../../components/MessageBlock';
import { PrimaryButton } from '../../components/PrimaryButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSimulationTranslate, useTranslate } from '../../i18n/localizationContext';
import { useAppNavigation } from '../routes';
import type { SimulationStoreProps } from './simulationContext';

/** Replaces a simulation whose rendering threw an error. */
export function RecoveryView({
  store,
  onReset,
}: SimulationStoreProps & { readonly onReset: () => void }): ReactElement {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  return (
    <SafeAreaView style={styles.screen}>
      <ScreenHeader title={useSimulationTranslate(store.type)('title')} onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={styles.content}>
        <MessageBlock
          icon={RotateCcw}
          title={translate('recovery.title')}
          message={translate('recovery.message')}
        >
          <PrimaryButton label={translate('recovery.reset')} onPress={onReset} testID="recover" />
        </MessageBlock>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', padding: 24, paddingBottom: 72 },
});
