import type { ReactElement } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { draftStore } from '../../stores/draftStore';
import { Column } from '../common/Layout';
import { DraftCard } from './DraftCard';

/** The account's drafts, newest first. */
export function DraftList(): ReactElement {
  const drafts = useAppStore(draftStore, (state) => state.drafts);
  return (
    <Column gap="md">
      {[...drafts].reverse().map((draft) => (
        <DraftCard key={draft.id} draft={draft} />
      ))}
    </Column>
  );
}
