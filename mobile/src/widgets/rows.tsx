import { type ReactElement, type ReactNode, useState } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, Switch, View } from 'react-native';

import { type ColorName, colors, layoutStyles, MIN_TARGET_SIZE } from '../theme';
import { useIsTextLarge } from '../utilities/use-is-text-large';
import { AppText } from './AppText';
import { Avatar } from './badges';
import { Icon, type IconName } from './Icon';
import { PressTarget } from './PressTarget';
import { showErrorToast } from './toasts';
import type { PressHandler } from './use-async-action';

// `activeThumbColor` is react-native-web's name for the thumb of a switch that is on.
const SWITCH_COLORS = {
  trackColor: { false: colors.border, true: colors.accent },
  thumbColor: colors.text,
  activeThumbColor: colors.text,
};

const MAX_SHORT_NAME_LENGTH = 24;

interface RowText {
  label: string;
  detail?: string | null;
}

export interface ActionRowProps extends RowText {
  icon: IconName;
  onPress: PressHandler;
  color?: ColorName;
}

export const Chevron = (): ReactElement => <Icon name="chevron-forward" size={18} color="detail" />;

export const ActionRow = ({ icon, label, detail, onPress, color }: ActionRowProps): ReactElement => {
  const isTextLarge = useIsTextLarge();

  return (
    <PressTarget onPress={onPress} style={[layoutStyles.row, styles.row]}>
      {(isPending) => (
        <>
          {!isTextLarge && <Icon name={icon} color={color} />}
          <View style={layoutStyles.fill}>
            <AppText color={color}>{label}</AppText>
            <AppText variant="detail">{detail}</AppText>
          </View>
          {isPending ? <ActivityIndicator aria-hidden color={colors.accent} /> : <Chevron />}
        </>
      )}
    </PressTarget>
  );
};

/** A labelled value on a detail screen. Renders nothing if `value` is empty. */
export const InfoRow = ({
  icon,
  label,
  value,
}: {
  icon: IconName;
  label: string;
  value: string | null | undefined;
}): ReactElement | null =>
  value ? (
    <View style={[layoutStyles.row, styles.row]}>
      <View style={styles.infoIcon}>
        <Icon name={icon} />
      </View>
      <View style={layoutStyles.fill}>
        <AppText variant="detail">{label}</AppText>
        <AppText selectable>{value}</AppText>
      </View>
    </View>
  ) : null;

interface PersonRowProps {
  displayName: string;
  /** The lines under the name. */
  children?: ReactNode;
  accessory?: ReactNode;
}

export const PersonRow = ({ displayName, children, accessory }: PersonRowProps): ReactElement => {
  const isTextLarge = useIsTextLarge();
  const isWide = isTextLarge || displayName.length > MAX_SHORT_NAME_LENGTH;

  return (
    <View style={[layoutStyles.wrappingRow, styles.row]}>
      <View style={[layoutStyles.row, styles.person, isWide && styles.widePerson]}>
        {!isTextLarge && <Avatar displayName={displayName} />}
        <View style={layoutStyles.fill}>
          <AppText>{displayName}</AppText>
          {children}
        </View>
      </View>
      {accessory !== undefined && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
};

interface SwitchRowProps extends RowText {
  value: boolean;
  /** If it returns a promise, the switch shows the new value until the promise settles. */
  onChange: (value: boolean) => unknown;
}

export const SwitchRow = ({ label, detail, value, onChange }: SwitchRowProps): ReactElement => {
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);

  const toggleValue = (): void => {
    if (pendingValue !== null) return;
    const result = onChange(!value);
    if (!(result instanceof Promise)) return;
    setPendingValue(!value);
    void result.catch(showErrorToast).finally(() => setPendingValue(null));
  };

  return (
    <View style={[layoutStyles.row, styles.row]}>
      <Pressable accessible={false} tabIndex={-1} onPress={toggleValue} style={styles.switchLabel}>
        <AppText>{label}</AppText>
        <AppText variant="detail">{detail}</AppText>
      </Pressable>
      <Switch
        accessibilityLabel={label}
        value={pendingValue ?? value}
        onValueChange={toggleValue}
        {...SWITCH_COLORS}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: 8, borderBottomWidth: 1, borderBottomColor: colors.divider },
  infoIcon: { alignSelf: 'flex-start', marginTop: 8 },
  person: { flexGrow: 1, flexBasis: 170 },
  // Leaves room for an icon, and moves a wider accessory to its own line.
  widePerson: { flexBasis: 224 },
  accessory: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
  switchLabel: { flex: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
