import { countLocalDays, formatLocalDate, formatLocalTime } from '@lucerna/contract';
import { type ReactElement, type ReactNode, use, useState } from 'react';
import {
  ActivityIndicator,
  RefreshControl,
  type RefreshControlProps,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import { isAccessFailure, isConnectionFailure } from '../store/request-error';
import { useIsOnline } from '../store/store-hooks';
import type { Resource } from '../store/use-resource';
import { colors, layoutStyles, radii, SCREEN_MARGIN } from '../theme';
import { convertToDeviceTime } from '../utilities/dates';
import { useCurrentTime } from '../utilities/use-current-time';
import { AppText } from './AppText';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { PressTarget } from './PressTarget';
import { ScrollHeaderContext } from './scroll-header-context';

interface ResourceProps {
  resource: Resource<unknown>;
}

export const LoadingIndicator = (): ReactElement => (
  <View style={[layoutStyles.centered, styles.loading]}>
    <ActivityIndicator accessible accessibilityLabel="Loading" size="large" color={colors.accent} />
  </View>
);

/** The loading, offline and error states of a resource that has no data. */
export const ResourcePlaceholder = ({
  resource: { failure, isFetching, refetch },
}: ResourceProps): ReactElement => {
  const isOnline = useIsOnline();
  if (!failure || isFetching) return <LoadingIndicator />;
  if (isAccessFailure(failure))
    return <EmptyState icon="information-circle-outline" title={failure.message} />;

  const action = { label: 'Try again', onPress: refetch };
  return isConnectionFailure(failure) ? (
    <EmptyState
      icon="cloud-offline-outline"
      title={isOnline ? failure.message : 'Not available offline'}
      message="Check your connection, then try again."
      action={action}
    />
  ) : (
    <EmptyState icon="alert-circle-outline" title={failure.message} action={action} />
  );
};

/** States the age of data that could not be refreshed. */
const StaleDataBanner = ({
  resource: { data, failure, updatedAt, refetch },
}: ResourceProps): ReactElement | null => {
  const isOnline = useIsOnline();
  const now = useCurrentTime();
  if (!data || !updatedAt || (isOnline && !failure)) return null;

  const updateTime = convertToDeviceTime(updatedAt);
  const dateText =
    countLocalDays(updateTime, convertToDeviceTime(now)) === 0 ? '' : formatLocalDate(updateTime, 'MMM d, ');

  return (
    <PressTarget accessibilityHint="Tries again" onPress={refetch} style={styles.banner}>
      {(isPending) => (
        <>
          {isPending ? (
            <ActivityIndicator aria-hidden color={colors.text} />
          ) : (
            <Icon name="cloud-offline-outline" size={18} color="text" />
          )}
          <AppText variant="detail" color="text" style={layoutStyles.shrink}>
            {`${isOnline ? 'Couldn’t refresh' : 'You’re offline'} · updated ${dateText}${formatLocalTime(updateTime)}`}
          </AppText>
        </>
      )}
    </PressTarget>
  );
};

/** Places the stale-data banner under the toolbar, whether that is fixed or scrolls. */
export function useContentHeaders(
  resource?: Resource<unknown>,
): Record<'fixedHeader' | 'scrollHeader', ReactNode> {
  const screenHeader = use(ScrollHeaderContext);
  const banner = resource && <StaleDataBanner resource={resource} />;
  return {
    fixedHeader: !screenHeader && banner,
    scrollHeader: screenHeader && (
      <View style={styles.scrollHeader}>
        {screenHeader}
        {banner}
      </View>
    ),
  };
}

export function useRefreshControl({ refetch }: Resource<unknown>): ReactElement<RefreshControlProps> {
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refreshData = (): void => {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  };

  return <RefreshControl refreshing={isRefreshing} onRefresh={refreshData} tintColor={colors.accent} />;
}

interface ScrollContentProps {
  children: ReactNode;
  refreshControl?: ReactElement<RefreshControlProps>;
  /** Adds a banner while its data is stale. */
  resource?: Resource<unknown>;
}

export const ScrollContent = ({ children, refreshControl, resource }: ScrollContentProps): ReactElement => {
  const { fixedHeader, scrollHeader } = useContentHeaders(resource);

  return (
    <>
      {fixedHeader}
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={layoutStyles.scrollContent}
      >
        {scrollHeader}
        <View style={[layoutStyles.stack, styles.content]}>{children}</View>
      </ScrollView>
    </>
  );
};

/** The scrolling body of a detail screen, with its loading, error and offline states. */
export const ResourceContent = <Data,>({
  resource,
  children,
}: {
  resource: Resource<Data>;
  children: (data: Data) => ReactNode;
}): ReactElement => (
  <ScrollContent resource={resource} refreshControl={useRefreshControl(resource)}>
    {resource.data ? children(resource.data) : <ResourcePlaceholder resource={resource} />}
  </ScrollContent>
);

const styles = StyleSheet.create({
  scrollHeader: { marginHorizontal: -SCREEN_MARGIN },
  content: { flexGrow: 1 },
  loading: { padding: 24 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginHorizontal: SCREEN_MARGIN,
    marginVertical: 6,
    padding: 8,
    borderRadius: radii.button,
    backgroundColor: colors.divider,
  },
});
