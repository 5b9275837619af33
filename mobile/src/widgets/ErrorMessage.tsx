import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from './AppText';

export const ErrorMessage = ({ message }: { message: string | undefined }): ReactElement => {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <AppText role="alert" color="error">
      {message}
    </AppText>
  );
};
