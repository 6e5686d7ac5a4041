import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText } from './AppText';

/** An inline error. iOS has no live regions, so the message is announced explicitly. */
export function ErrorText({ message }: { readonly message: string }): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <AppText role="alert" variant="label" color="error">
      {message}
    </AppText>
  );
}
