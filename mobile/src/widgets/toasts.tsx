import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams, type ToastProps } from 'react-native-toast-message';

import { getRequestFailure } from '../store/request-error';
import { colors, layoutStyles, radii, SCREEN_MARGIN } from '../theme';
import { useIsTextLarge } from '../utilities/use-is-text-large';
import { AppText } from './AppText';
import { Icon } from './Icon';

type ToastType = 'success' | 'error';

const VISIBILITY_TIMES_MS = { success: 4000, error: 7000, advice: 15_000 };
/** Clears the tab bar, and a footer of two buttons. A toast with large text needs that room itself. */
const BOTTOM_OFFSET = 136;
/** Keeps the start of a long message on a small screen with text at twice its size. */
const MAX_LINE_COUNT = 10;

const ToastCard = ({
  type,
  text1,
  text2,
  isVisible,
}: ToastConfigParams<unknown> & { type: ToastType }): ReactElement | null => {
  const isTextLarge = useIsTextLarge();
  const marginBottom = isTextLarge ? SCREEN_MARGIN : BOTTOM_OFFSET;

  return isVisible ? (
    <View role="alert" style={[layoutStyles.row, styles.toast, { marginBottom, borderColor: colors[type] }]}>
      {!isTextLarge && <Icon name={type === 'success' ? 'checkmark-circle' : 'alert-circle'} color={type} />}
      <View style={layoutStyles.fill}>
        <AppText numberOfLines={MAX_LINE_COUNT}>{text1}</AppText>
        <AppText variant={isTextLarge ? 'detail' : 'body'} color="detail">
          {text2}
        </AppText>
      </View>
    </View>
  ) : null;
};

const TOAST_RENDERERS: ToastProps['config'] = {
  success: (params) => <ToastCard {...params} type="success" />,
  error: (params) => <ToastCard {...params} type="error" />,
};

export function showToast(message: string, type: ToastType = 'success', advice?: string): void {
  Toast.show({
    type,
    text1: message,
    text2: advice,
    visibilityTime: VISIBILITY_TIMES_MS[advice ? 'advice' : type],
  });
  AccessibilityInfo.announceForAccessibility(advice ? `${message}. ${advice}` : message);
}

export function showErrorToast(error: unknown): void {
  showToast(getRequestFailure(error).message, 'error');
}

export const ToastHost = (): ReactElement => {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Toast config={TOAST_RENDERERS} position="bottom" bottomOffset={bottom} swipeable={false} />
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
