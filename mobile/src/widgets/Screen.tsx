import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useNavigationState, useRoute } from '@react-navigation/native';
import { type ReactElement, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors, layoutStyles, MIN_TARGET_SIZE, SCREEN_MARGIN } from '../theme';
import { useAppNavigation } from '../utilities/use-app-navigation';
import { useIsTextLarge } from '../utilities/use-is-text-large';
import { AppText } from './AppText';
import { type IconAction, IconButton } from './icon-buttons';
import { ScrollHeaderContext } from './scroll-header-context';

const MAX_LARGE_TITLE_LENGTH = 12;
/** A longer title needs more than two lines of the header, so it scrolls with the content. */
const MAX_FIXED_TITLE_LENGTHS = { defaultText: 30, largeText: 20 };

interface HeaderProps {
  title?: string;
  action?: IconAction | false;
}

interface ScreenProps extends HeaderProps {
  /** Replaces the back button, `title` and `action`. */
  header?: ReactNode;
  /** Selectors above the content. They scroll with it if the text is large or the title is long. */
  toolbar?: ReactNode;
  /** Stays visible under the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

const ScreenHeader = ({ title = '', action }: HeaderProps): ReactElement => {
  const navigation = useAppNavigation();
  const route = useRoute();
  const isTextLarge = useIsTextLarge();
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
          variant={isTextLarge || title.length > MAX_LARGE_TITLE_LENGTH ? 'subheading' : 'heading'}
          isCentered
        >
          {title}
        </AppText>
      </View>
      <View style={styles.headerSide}>{action && <IconButton {...action} />}</View>
    </View>
  );
};

export const Screen = ({
  title = '',
  action,
  header,
  toolbar,
  footer,
  children,
}: ScreenProps): ReactElement => {
  const hasTabBar = use(TabBarLayoutContext) !== undefined;
  const isTextLarge = useIsTextLarge();
  const isTitleLong = title.length > MAX_FIXED_TITLE_LENGTHS[isTextLarge ? 'largeText' : 'defaultText'];
  const scrollHeader =
    isTextLarge || isTitleLong ? (
      <>
        <AppText role="heading" variant="subheading" style={styles.longTitle}>
          {isTitleLong && title}
        </AppText>
        {toolbar}
      </>
    ) : null;

  return (
    <SafeAreaView edges={hasTabBar ? ['top', 'left', 'right'] : undefined} style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
        {header === undefined ? <ScreenHeader title={isTitleLong ? '' : title} action={action} /> : header}
        {!scrollHeader && toolbar}
        <View style={layoutStyles.fill}>
          <ScrollHeaderContext value={scrollHeader}>{children}</ScrollHeaderContext>
        </View>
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
  longTitle: { marginHorizontal: SCREEN_MARGIN, marginBottom: 12 },
  footer: { gap: 10, padding: SCREEN_MARGIN, paddingTop: 10 },
});
