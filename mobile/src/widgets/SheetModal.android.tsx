import { type ReactElement, useEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, View, type ViewProps } from 'react-native';

/**
 * An overlay in the activity's window. A `Modal` has a window of its own, which the keyboard does not
 * resize when it is edge-to-edge, and ReactRootView reads keyboard events from the activity's window only.
 */
export const SheetModal = ({
  onRequestClose,
  ...viewProps
}: ViewProps & { onRequestClose: () => void }): ReactElement => {
  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onRequestClose();
      return true;
    });
    return () => subscription.remove();
  }, [onRequestClose]);

  return <View role="dialog" collapsable={false} style={StyleSheet.absoluteFill} {...viewProps} />;
};
