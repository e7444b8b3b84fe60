import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { REASON_STYLES } from '../../constants/reports';
import { useModerationAction } from '../../hooks/moderation/useModerationAction';
import { useDialog } from '../../hooks/useDialog';
import type { IconName } from '../../models/icon';
import type { ModerationItem, ModeratorAction } from '../../services/api/generated';
import {
  listQueueActions,
  type ModerationRequest,
} from '../../services/moderation/moderationActions';
import { ActionRow } from '../common/ActionRow';
import { IconDisc } from '../common/IconDisc';
import { Card, Column, Row } from '../common/Layout';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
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

function ReasonRow({ tally }: { tally: ModerationItem['reasons'][number] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row accessible gap="md">
      <IconDisc {...REASON_STYLES[tally.reason]} size={32} isSquare />
      <Column isFlexible>
        <Text variant="control">{t(`reports.reasons.${tally.reason}.title`)}</Text>
        <Text variant="caption" color="textSecondary">
          {t('moderation.accountAges', { ages: tally.reporterAccountAgesDays.join(', ') })}
        </Text>
      </Column>
      <Text variant="headline">{tally.reportCount}</Text>
    </Row>
  );
}

export function QueueCard({ item }: { item: ModerationItem }): ReactElement {
  const { t } = useTranslation();
  const { askConfirmation } = useDialog();
  const { applyAction } = useModerationAction();

  async function askAndApply(request: ModerationRequest): Promise<void> {
    const { action } = request;
    if (action !== 'hide' && action !== 'suspend') return applyAction(request);
    const isConfirmed = await askConfirmation({
      title: t(`moderation.questions.${action}.title`),
      message: t(`moderation.questions.${action}.message`),
      confirmLabel: t(`moderation.questions.${action}.confirm`),
      isDestructive: true,
    });
    if (isConfirmed) applyAction(request);
  }

  return (
    <Card gap="md">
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
      {item.reasons.map((tally) => (
        <ReasonRow key={tally.reason} tally={tally} />
      ))}
      <ActionRow
        actions={listQueueActions(item).map((request) => ({
          label: t(`moderation.actions.${request.action}`),
          icon: ACTION_ICONS[request.action],
          onPress: () => void askAndApply(request),
        }))}
      />
    </Card>
  );
}
