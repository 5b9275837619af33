import { type ComponentProps, type ReactElement, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { AppText } from './AppText';

/** Text that a screen reader speaks when it changes. `Text` ignores `aria-live`, and iOS has no live region. */
export const LiveText = (props: ComponentProps<typeof AppText> & { children: string }): ReactElement => {
  const text = props.children;
  const previousText = useRef(text);

  useEffect(() => {
    if (Platform.OS === 'ios' && text !== previousText.current)
      AccessibilityInfo.announceForAccessibility(text);
    previousText.current = text;
  }, [text]);

  return <AppText accessibilityLiveRegion="polite" {...props} />;
};
