import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';

import { type ColorName, colors, layoutStyles, radii } from '../theme';
import { useIsTextLarge } from '../utilities/use-is-text-large';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressTarget } from './PressTarget';
import type { PressHandler } from './use-async-action';

const FLEXIBLE_WIDTH = 124;
/** With large text, a longer label needs the icon's room to stay on one line. */
const MAX_LARGE_LABEL_LENGTH = 14;

const LABEL_COLORS = {
  primary: 'text',
  outline: 'accent',
  accent: 'screen',
  link: 'accent',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: PressHandler;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** Names the button's object for a screen reader, where a list repeats the same label. */
  objectName?: string;
  isDisabled?: boolean;
  /** Shows progress for an action that the keyboard can also start. */
  isBusy?: boolean;
  /** Shares the width of a wrapping row equally with its siblings. */
  isFlexible?: boolean;
}

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  objectName,
  isDisabled,
  isBusy,
  isFlexible,
}: ButtonProps): ReactElement => {
  const color = LABEL_COLORS[variant];
  const { fontScale } = useWindowDimensions();
  const hasRoomForIcon = !useIsTextLarge() || label.length <= MAX_LARGE_LABEL_LENGTH;

  return (
    <PressTarget
      aria-label={objectName ? `${label}, ${objectName}` : label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        isFlexible && { flexGrow: 1, flexBasis: FLEXIBLE_WIDTH * fontScale },
      ]}
    >
      {(isPending) => (
        <>
          {isPending || isBusy ? (
            <ActivityIndicator aria-hidden color={colors[color]} />
          ) : (
            icon && hasRoomForIcon && <Icon name={icon} size={20} color={color} />
          )}
          <AppText
            variant={variant === 'link' ? 'body' : 'button'}
            color={color}
            isCentered
            style={layoutStyles.shrink}
          >
            {label}
          </AppText>
        </>
      )}
    </PressTarget>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: radii.button,
  },
  primary: { backgroundColor: colors.primary },
  outline: { borderWidth: 1, borderColor: colors.accent },
  accent: { paddingHorizontal: 14, backgroundColor: colors.accent },
  link: { paddingHorizontal: 0 },
});
