import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { PagedResource, Resource } from '../store/use-resource';
import { layoutStyles } from '../theme';
import { SectionTitle } from './AppText';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { LoadingIndicator, ResourcePlaceholder, StaleDataBanner, useRefreshControl } from './resource-views';

interface SectionedListProps<Item> {
  resource: Resource<{ items: Item[] }> & Partial<PagedResource<unknown>>;
  /** Replaces the resource's items, to sort or filter them. */
  items?: Item[];
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Consecutive items with the same title form a section. */
  getSectionTitle?: (item: Item) => string;
  renderSectionAction?: (firstItem: Item) => ReactElement | false;
  header?: ReactElement;
  emptyState: EmptyStateProps;
  /** Rows have their own dividers; cards need a gap. */
  itemLayout?: 'cards' | 'rows';
}

/** A virtualized, paginated list with pull to refresh, and its loading, empty, error and offline states. */
export const SectionedList = <Item,>({
  resource,
  items = resource.data?.items,
  getItemKey,
  renderItem,
  getSectionTitle,
  renderSectionAction,
  header,
  emptyState,
  itemLayout = 'cards',
}: SectionedListProps<Item>): ReactElement => {
  const refreshControl = useRefreshControl(resource);

  const renderRow = ({ item, index }: { item: Item; index: number }): ReactElement => {
    const title = getSectionTitle?.(item);
    const previousItem = items?.[index - 1];
    const startsSection = title !== undefined && (!previousItem || title !== getSectionTitle?.(previousItem));
    return (
      <View style={itemLayout === 'cards' && styles.cardGap}>
        {startsSection && (
          <View style={[layoutStyles.wrappingRow, layoutStyles.spaceBetween, styles.sectionHeader]}>
            <SectionTitle>{title}</SectionTitle>
            {renderSectionAction?.(item)}
          </View>
        )}
        {renderItem(item)}
      </View>
    );
  };

  return (
    <>
      <StaleDataBanner resource={resource} />
      <FlatList
        tabIndex={0}
        data={items}
        keyExtractor={getItemKey}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListEmptyComponent={
          resource.data ? <EmptyState {...emptyState} /> : <ResourcePlaceholder resource={resource} />
        }
        ListFooterComponent={resource.hasNextPage && !resource.failure ? <LoadingIndicator /> : undefined}
        onEndReached={resource.loadNextPage}
        refreshControl={refreshControl}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layoutStyles.scrollContent, styles.content]}
      />
    </>
  );
};

const styles = StyleSheet.create({
  // The last row can scroll clear of a floating button.
  content: { paddingBottom: 84 },
  sectionHeader: { marginBottom: 8 },
  cardGap: { paddingBottom: 10 },
});
