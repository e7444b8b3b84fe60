import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { Button } from './Button';
import { ListGroup } from './ListGroup';
import { QueryView } from './QueryView';

interface PagedGroupProps<Item> {
  list: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
}

/** A paged list inside other scrolling content, such as a sheet. A button loads the next page. */
export function PagedGroup<Item extends { id: string }>({
  list: { query, items },
  renderItem,
  empty,
}: PagedGroupProps<Item>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView query={query} isCompact>
      {() =>
        items.length === 0 ? (
          empty
        ) : (
          <>
            <ListGroup>
              {items.map((item) => (
                <Fragment key={item.id}>{renderItem(item)}</Fragment>
              ))}
            </ListGroup>
            {query.hasNextPage && (
              <Button
                variant="plain"
                label={t('common.showMore')}
                isLoading={query.isFetchingNextPage}
                onPress={() => void query.fetchNextPage()}
              />
            )}
          </>
        )
      }
    </QueryView>
  );
}
