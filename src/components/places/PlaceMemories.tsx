import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import type { Memory } from '../../services/api/generated';
import { EmptyState } from '../common/EmptyState';
import { Card, Column } from '../common/Layout';
import { SectionTitle } from '../common/ListGroup';
import { PagedGroup } from '../common/PagedGroup';
import { MemoryItem } from './MemoryItem';

interface PlaceMemoriesProps {
  memories: PagedQuery<Memory>;
  /** Left out for a hidden place, which accepts no memory. */
  onAddMemory?: () => void;
}

export function PlaceMemories({ memories, onAddMemory }: PlaceMemoriesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <SectionTitle>{t('places.memories.title')}</SectionTitle>
      <PagedGroup
        list={memories}
        renderItem={(memory) => <MemoryItem memory={memory} />}
        empty={
          <Card isFlush>
            <EmptyState
              isCompact
              icon="image-multiple"
              hue="pink"
              title={t('places.memories.emptyTitle')}
              message={onAddMemory && t('places.memories.emptyMessage')}
              action={onAddMemory && { label: t('places.memories.addFirst'), onPress: onAddMemory }}
            />
          </Card>
        }
      />
    </Column>
  );
}
