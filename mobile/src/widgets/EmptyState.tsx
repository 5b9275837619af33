import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '../theme';
import { useIsTextLarge } from '../utilities/use-is-text-large';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Logo } from './Logo';

export interface EmptyStateProps {
  /** Defaults to the lamp. */
  icon?: IconName;
  title: string;
  message?: string;
  action?: ButtonProps | false;
}

export const EmptyState = ({ icon, title, message, action }: EmptyStateProps): ReactElement => {
  const drawingScale = useIsTextLarge() ? 0.6 : 1;

  return (
    <View style={[layoutStyles.centered, styles.container]}>
      {icon ? <Icon name={icon} size={72 * drawingScale} /> : <Logo width={86 * drawingScale} />}
      <AppText role="heading" variant="largeTitle" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="detail" isCentered>
        {message}
      </AppText>
      {action && (
        <View style={styles.action}>
          <Button variant="outline" {...action} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { paddingTop: 24, paddingBottom: 56 },
  title: { marginTop: 6 },
  action: { minWidth: 238, maxWidth: '100%', marginTop: 12 },
});
