import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlockChange } from '../../hooks/moderation/useBlockChange';
import { useBlockedUserIds } from '../../hooks/moderation/useBlockedUserIds';
import { useDialog } from '../../hooks/useDialog';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

interface ReportedUserOptionsProps {
  userId: string;
  /** Left out when the report is already about the user. */
  onReportUser?: () => void;
}

/** What else can be done about the person behind a reported item. */
export function ReportedUserOptions({
  userId,
  onReportUser,
}: ReportedUserOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { askConfirmation } = useDialog();
  const block = useBlockChange('block');
  const isBlocked = useBlockedUserIds().has(userId) || block.isSuccess;

  async function askAndBlock(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('reports.block.question'),
      message: t('reports.block.message'),
      confirmLabel: t('reports.block.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) block.mutate(userId);
  }

  return (
    <ListGroup>
      <ListRow
        icon={isBlocked ? 'check' : 'account-cancel'}
        hue={isBlocked ? 'green' : 'red'}
        title={t(isBlocked ? 'reports.block.done' : 'reports.block.action')}
        subtitle={t(isBlocked ? 'reports.block.undoHint' : 'reports.block.hint')}
        onPress={isBlocked ? undefined : () => void askAndBlock()}
      />
      {onReportUser && (
        <ListRow
          icon="account-alert"
          hue="orange"
          title={t('reports.titles.user')}
          subtitle={t('reports.reportUserHint')}
          onPress={onReportUser}
        />
      )}
    </ListGroup>
  );
}
