import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useNavigationState, useRoute } from '@react-navigation/native';
import { type ReactElement, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors, layoutStyles, MIN_TARGET_SIZE, SCREEN_MARGIN } from '../theme';
import { useAppNavigation } from '../utilities/use-app-navigation';
import { AppText } from './AppText';
import { type IconAction, IconButton } from './icon-buttons';

const MAX_LARGE_TITLE_LENGTH = 12;

interface HeaderProps {
  title?: string;
  action?: IconAction | false;
}

interface ScreenProps extends HeaderProps {
  /** Replaces the back button, `title` and `action`. */
  header?: ReactNode;
  /** Stays visible under the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

const ScreenHeader = ({ title = '', action }: HeaderProps): ReactElement => {
  const navigation = useAppNavigation();
  const route = useRoute();
  const isStacked = useNavigationState(
    ({ type, routes }) => type === 'stack' && routes[0]?.key !== route.key,
  );

  return (
    <View style={styles.header}>
      <View style={styles.headerSide}>
        {isStacked && (
          <IconButton label="Back" icon="chevron-back" color="text" onPress={() => navigation.goBack()} />
        )}
      </View>
      <View style={layoutStyles.fill}>
        <AppText
          role="heading"
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'subheading' : 'heading'}
          isCentered
          numberOfLines={3}
        >
          {title}
        </AppText>
      </View>
      <View style={styles.headerSide}>{action && <IconButton {...action} />}</View>
    </View>
  );
};

export const Screen = ({ title, action, header, footer, children }: ScreenProps): ReactElement => {
  const hasTabBar = use(TabBarLayoutContext) !== undefined;

  return (
    <SafeAreaView edges={hasTabBar ? ['top', 'left', 'right'] : undefined} style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
        {header === undefined ? <ScreenHeader title={title} action={action} /> : header}
        <View style={layoutStyles.fill}>{children}</View>
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screen },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 68,
    paddingHorizontal: 8,
    paddingVertical: 6,
  },
  headerSide: { width: MIN_TARGET_SIZE },
  footer: { gap: 10, padding: SCREEN_MARGIN, paddingTop: 10 },
});
