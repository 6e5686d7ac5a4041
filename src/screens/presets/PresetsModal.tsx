import type { ReactElement } from 'react';
import { Portal } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from '../../components/toast';
import { PresetsScreen } from './PresetsScreen';

/** A native modal has its own frame and safe area, and covers the root's portals and toasts. */
export function PresetsModal(): ReactElement {
  return (
    <SafeAreaProvider>
      <Portal.Host>
        <PresetsScreen />
      </Portal.Host>
      <ToastHost />
    </SafeAreaProvider>
  );
}
