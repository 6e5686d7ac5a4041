import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useTranslate } from '../i18n/localizationContext';

interface AdjustableProps extends ViewProps {
  readonly label: string;
  readonly valueText: string;
  readonly onAdjust: (direction: 1 | -1) => void;
}

/** A view whose value a screen reader speaks, and changes with a swipe up or down. */
export function Adjustable({ label, valueText, onAdjust, ...viewProps }: AdjustableProps): ReactElement {
  const translate = useTranslate();
  return (
    <View
      {...viewProps}
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      // VoiceOver lists an action without a label by its English name.
      accessibilityActions={[
        { name: 'increment', label: translate('common.increase') },
        { name: 'decrement', label: translate('common.decrease') },
      ]}
      onAccessibilityAction={({ nativeEvent }) => onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1)}
    />
  );
}
