import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState, GuestState } from '../../components/common/EmptyState';
import { Column } from '../../components/common/Layout';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { ReportedUserOptions } from '../../components/moderation/ReportedUserOptions';
import { REASON_STYLES, REPORT_REASONS } from '../../constants/reports';
import { useCreateReport } from '../../hooks/moderation/useCreateReport';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { ScreenProps } from '../../navigation/routes';
import type { ReportReason } from '../../services/api/generated';

export function ReportScreen({ route, navigation }: ScreenProps<'Report'>): ReactElement {
  const { targetType, targetId, authorId } = route.params;
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const report = useCreateReport({ targetType, targetId });
  const header = { header: 'close', title: t(`reports.titles.${targetType}`) } as const;

  if (!user) {
    return (
      <Screen {...header}>
        <GuestState icon="flag" hue="orange" title={t('reports.guestTitle')} />
      </Screen>
    );
  }

  const isAboutUser = targetType === 'user';
  const userId = isAboutUser ? targetId : authorId;
  const userOptions = userId && userId !== user.id && (
    <ReportedUserOptions
      userId={userId}
      onReportUser={
        isAboutUser
          ? undefined
          : () => navigation.replace('Report', { targetType: 'user', targetId: userId })
      }
    />
  );

  if (report.isSuccess) {
    return (
      <Screen
        {...header}
        footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
      >
        <EmptyState
          icon="shield-check"
          hue="green"
          title={t('reports.thanksTitle')}
          message={t('reports.thanksMessage')}
        />
        {userOptions}
      </Screen>
    );
  }

  return (
    <Screen
      {...header}
      footer={
        <Button
          label={t(reason ? 'reports.send' : 'reports.chooseReason')}
          isDisabled={!reason}
          isLoading={report.isPending}
          onPress={() => reason && report.mutate(reason)}
        />
      }
    >
      <Column>
        <Text role="heading" variant="title">
          {t('reports.question')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('reports.anonymity')}
        </Text>
      </Column>
      <ListGroup>
        {REPORT_REASONS.map((option) => (
          <ListRow
            key={option}
            {...REASON_STYLES[option]}
            title={t(`reports.reasons.${option}.title`)}
            subtitle={t(`reports.reasons.${option}.detail`)}
            isSelected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </ListGroup>
      {userOptions}
    </Screen>
  );
}
