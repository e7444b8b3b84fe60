import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { ModerationHistory } from '../../components/moderation/ModerationHistory';
import { ModerationQueue } from '../../components/moderation/ModerationQueue';
import { useCurrentUser } from '../../hooks/useCurrentUser';

const TABS = ['queue', 'history'] as const;

export function ModerationScreen(): ReactElement {
  const { t } = useTranslation();
  const isModerator = useCurrentUser()?.role === 'moderator';
  const [tab, setTab] = useState<(typeof TABS)[number]>('queue');
  const List = tab === 'queue' ? ModerationQueue : ModerationHistory;
  const options = TABS.map((value) => ({ value, label: t(`moderation.tabs.${value}`) }));

  return (
    <Screen title={t('moderation.title')} hasOwnScroll>
      {isModerator ? (
        <List header={<SegmentedControl options={options} value={tab} onChange={setTab} />} />
      ) : (
        <EmptyState icon="shield-lock" hue="gray" title={t('moderation.moderatorsOnly')} />
      )}
    </Screen>
  );
}
