import type { ReactElement, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { MIN_TARGET_SIZE } from '../theme';
import { type PressHandler, useAsyncAction } from './use-async-action';

/** iOS has no accessibility trait for `tab`. React Navigation's tab bar also uses `button` there. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface PressTargetProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  /** If it returns a promise, a second press is ignored until it settles, and a rejection shows a toast. */
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
  children: ReactNode | ((isPending: boolean) => ReactNode);
}

/** The base of every control: minimum size, a role, and pressed and disabled feedback. */
export const PressTarget = ({
  onPress,
  style,
  children,
  disabled,
  ...pressableProps
}: PressTargetProps): ReactElement => {
  const [runAction, isPending] = useAsyncAction(onPress);

  return (
    <Pressable
      role="button"
      aria-busy={isPending}
      disabled={disabled}
      onPress={runAction}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    >
      {typeof children === 'function' ? children(isPending) : children}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
