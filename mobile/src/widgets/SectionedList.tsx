import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { PagedResource, Resource } from '../store/use-resource';
import { layoutStyles } from '../theme';
import { SectionTitle } from './AppText';
import { Button } from './Button';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import {
  LoadingIndicator,
  ResourcePlaceholder,
  useContentHeaders,
  useRefreshControl,
} from './resource-views';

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
  const { fixedHeader, scrollHeader } = useContentHeaders(resource);
  const nextPageStatus = resource.failure ? (
    <Button variant="link" label="Load more" onPress={resource.refetch} />
  ) : (
    <LoadingIndicator />
  );

  const renderRow = ({ item, index }: { item: Item; index: number }): ReactElement => {
    const title = getSectionTitle?.(item);
    const previousItem = items?.[index - 1];
    const startsSection = title !== undefined && (!previousItem || title !== getSectionTitle?.(previousItem));
    return (
      <View style={itemLayout === 'cards' && styles.cardGap}>
        {startsSection && (
          <View style={[layoutStyles.wrappingRow, layoutStyles.spaceBetween, styles.sectionHeader]}>
            <SectionTitle style={styles.sectionTitle}>{title}</SectionTitle>
            {renderSectionAction?.(item)}
          </View>
        )}
        {renderItem(item)}
      </View>
    );
  };

  return (
    <>
      {fixedHeader}
      <FlatList
        tabIndex={0}
        data={items}
        keyExtractor={getItemKey}
        renderItem={renderRow}
        ListHeaderComponent={
          <>
            {scrollHeader}
            {header}
          </>
        }
        ListEmptyComponent={
          resource.data ? <EmptyState {...emptyState} /> : <ResourcePlaceholder resource={resource} />
        }
        ListFooterComponent={resource.hasNextPage ? nextPageStatus : undefined}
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
  sectionHeader: { rowGap: 0 },
  // A title is as high as a section's action, so that both kinds of section start at the same position.
  sectionTitle: { marginTop: 11, marginBottom: 11 },
  cardGap: { paddingBottom: 10 },
});
