import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { Button } from './Button';
import { GroupedRow } from './GroupedRow';
import { QueryView } from './QueryView';

interface PagedListProps<Item> {
  list: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  header?: ReactElement;
  skeleton?: ReactElement;
  /** `rows` joins the items on one card; `cards` spaces items that draw their own. */
  layout?: 'rows' | 'cards';
}

/** A list that pages, pulls to refresh and shows every state. Its `Screen` takes `hasOwnScroll`. */
export function PagedList<Item extends { id: string }>({
  list: { query, items },
  renderItem,
  empty,
  header,
  skeleton,
  layout = 'rows',
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const loadNextPage = (): void => {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  };
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) =>
        layout === 'rows' ? (
          <GroupedRow index={index} rowCount={items.length}>
            {renderItem(item)}
          </GroupedRow>
        ) : (
          <View style={styles.spaced}>{renderItem(item)}</View>
        )
      }
      ListHeaderComponent={header && <View style={styles.spaced}>{header}</View>}
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton}>
          {() => empty}
        </QueryView>
      }
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.textSecondary}
            style={styles.footer}
          />
        ) : query.isFetchNextPageError ? (
          <Button label={t('common.retry')} variant="plain" onPress={loadNextPage} />
        ) : null
      }
      onEndReached={loadNextPage}
      {...usePullToRefresh(query.refetch)}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        // Lets an empty or error state centre itself.
        flexGrow: 1,
        paddingHorizontal: SPACING.lg,
        paddingTop: SPACING.xs,
        paddingBottom: useBottomInset() + SPACING.lg,
      }}
    />
  );
}

const styles = StyleSheet.create({
  spaced: { paddingBottom: SPACING.md },
  footer: { padding: SPACING.lg },
});
