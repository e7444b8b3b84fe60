import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useModerationAction } from '../../hooks/moderation/useModerationAction';
import { useDialog } from '../../hooks/useDialog';
import type { IconName } from '../../models/icon';
import type { ModerationItem, ModeratorAction } from '../../services/api/generated';
import {
  listQueueActions,
  type ModerationRequest,
} from '../../services/moderation/moderationActions';
import { ActionRow } from '../common/ActionRow';
import { Card, Row } from '../common/Layout';
import { Tag } from '../common/Tag';
import { ReasonRow } from './ReasonRow';
import { ReportedContent } from './ReportedContent';

const ACTION_ICONS: Record<ModeratorAction, IconName> = {
  hide: 'eye-off-outline',
  restore: 'restore',
  dismiss: 'check',
  suspend: 'account-lock-outline',
  unsuspend: 'account-lock-open-outline',
  feature: 'star-outline',
  unfeature: 'star-off-outline',
};

export function QueueCard({ item }: { item: ModerationItem }): ReactElement {
  const { t } = useTranslation();
  const { askConfirmation } = useDialog();
  const { applyAction, isPending } = useModerationAction();

  /** On hidden content, `hide` only closes the reports. */
  const getActionName = ({ action }: ModerationRequest): ModeratorAction | 'keepHidden' =>
    action === 'hide' && item.isHidden ? 'keepHidden' : action;

  async function askAndApply(request: ModerationRequest): Promise<void> {
    const action = getActionName(request);
    if (action !== 'hide' && action !== 'suspend') return applyAction(request);
    const isConfirmed = await askConfirmation({
      title: t(`moderation.questions.${action}.title`, { name: item.author?.displayName }),
      message: t(`moderation.questions.${action}.message`),
      confirmLabel: t(`moderation.questions.${action}.confirm`),
      isDestructive: true,
    });
    if (isConfirmed) applyAction(request);
  }

  return (
    <Card gap="md" aria-busy={isPending} style={isPending && styles.pending}>
      <Row isWrapping gap="xs">
        <Tag
          label={t('moderation.reportCount', { count: item.reportCount })}
          icon="flag"
          hue="red"
        />
        <Tag label={t(`moderation.targets.${item.targetType}`)} />
        {item.isHidden && (
          <Tag
            label={t(`moderation.outcomes.${item.isAutoHidden ? 'auto_hide' : 'hide'}`)}
            hue="amber"
          />
        )}
        {item.isAuthorSuspended && <Tag label={t('moderation.authorSuspended')} hue="purple" />}
      </Row>
      <ReportedContent item={item} />
      {item.reasons.map((summary) => (
        <ReasonRow key={summary.reason} summary={summary} />
      ))}
      <ActionRow
        actions={listQueueActions(item).map((request) => ({
          label: t(`moderation.actions.${getActionName(request)}`),
          icon: ACTION_ICONS[request.action],
          onPress: () => void askAndApply(request),
        }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ pending: { opacity: 0.5 } });
