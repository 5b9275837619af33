import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastProps } from 'react-native-toast-message';

import { getRequestFailure } from '../store/request-error';
import { colors, layoutStyles, radii, SCREEN_MARGIN } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

type ToastType = 'success' | 'error';

const VISIBILITY_TIMES_MS = { success: 4000, error: 7000 };
/** Clears the tab bar, and a footer of two buttons. */
const BOTTOM_OFFSET = 136;

function renderToast(type: ToastType, message: string | undefined, isVisible: boolean): ReactElement | null {
  return isVisible ? (
    <View role="alert" style={[layoutStyles.row, styles.toast, { borderColor: colors[type] }]}>
      <Icon name={type === 'success' ? 'checkmark-circle' : 'alert-circle'} color={type} />
      <AppText style={layoutStyles.fill}>{message}</AppText>
    </View>
  ) : null;
}

const TOAST_RENDERERS: ToastProps['config'] = {
  success: ({ text1, isVisible }) => renderToast('success', text1, isVisible),
  error: ({ text1, isVisible }) => renderToast('error', text1, isVisible),
};

export function showToast(message: string, type: ToastType = 'success'): void {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_TIMES_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getRequestFailure(error).message, 'error');
}

export const ToastHost = (): ReactElement => {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Toast
        config={TOAST_RENDERERS}
        position="bottom"
        bottomOffset={bottom + BOTTOM_OFFSET}
        swipeable={false}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'none' },
  toast: {
    alignSelf: 'stretch',
    marginHorizontal: SCREEN_MARGIN,
    padding: 14,
    borderWidth: 1,
    borderRadius: radii.card,
    backgroundColor: colors.divider,
    pointerEvents: 'none',
  },
});
