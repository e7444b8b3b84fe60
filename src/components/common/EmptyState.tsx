import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING, type HueName } from '../../constants/theme';
import { useSignInGate } from '../../hooks/useSignInGate';
import type { IconName } from '../../models/icon';
import { getFailureCode } from '../../services/api/errors';
import { Button } from './Button';
import { Illustration } from './Illustration';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  hue?: HueName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  /** A smaller picture, for a sheet or a section. */
  isCompact?: boolean;
}

export function EmptyState({
  icon,
  hue = 'blue',
  title,
  message,
  action,
  isCompact,
}: EmptyStateProps): ReactElement {
  return (
    <Column
      align="center"
      justify="center"
      gap={isCompact ? 'md' : 'lg'}
      style={[styles.state, !isCompact && styles.roomy]}
    >
      <Illustration icon={icon} hue={hue} scale={isCompact ? 0.66 : 1} />
      <Column gap="xs">
        <Text role="heading" variant={isCompact ? 'headline' : 'title'} isCentered>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant={isCompact ? 'caption' : 'body'} color="textSecondary" isCentered>
            {message}
          </Text>
        )}
      </Column>
      {action && (
        <Button
          {...action}
          variant={isCompact ? 'secondary' : 'primary'}
          isCompact={isCompact}
          style={styles.action}
        />
      )}
    </Column>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isCompact?: boolean;
}

export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const code = getFailureCode(error);
  if (code === 'not_found') {
    return (
      <EmptyState
        icon="map-marker-off"
        hue="gray"
        title={t('errors.not_found')}
        isCompact={isCompact}
      />
    );
  }
  const isOffline = code === 'network_unavailable';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      hue={isOffline ? 'amber' : 'red'}
      title={t(isOffline ? 'common.offlineTitle' : 'common.errorTitle')}
      message={t(`errors.${code}`)}
      action={{ label: t('common.retry'), onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}

/** What a guest sees where a signed-in user's own content would be. */
export function GuestState(props: Omit<EmptyStateProps, 'action'>): ReactElement {
  const { t } = useTranslation();
  const requireSignIn = useSignInGate();
  return (
    <EmptyState {...props} action={{ label: t('common.signIn'), onPress: () => requireSignIn() }} />
  );
}

const styles = StyleSheet.create({
  state: { padding: SPACING.lg },
  roomy: { flexGrow: 1, paddingVertical: SPACING.xl },
  action: { paddingHorizontal: SPACING.xl },
});
