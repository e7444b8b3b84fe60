import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import type { User } from '../../services/api/generated';
import { Button } from '../common/Button';
import { Column, Row } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { ProfileCard } from './ProfileCard';

export function ProfileHeader({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatter();
  const { xp, level, levelStartXp, nextLevelXp } = user;
  const remainingLabel = t('account.xpToLevel', {
    xp: formatNumber(nextLevelXp - xp),
    level: level + 1,
  });
  return (
    <ProfileCard
      user={user}
      action={
        <Button
          label={t('account.editProfile')}
          icon="pencil"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('EditProfile')}
        />
      }
    >
      <Column gap="xs">
        <Text role="heading" variant="title">
          {user.displayName}
        </Text>
        <Row isWrapping gap="xs">
          <Tag icon="star-four-points" hue="amber" label={t('common.level', { level })} />
          {user.role === 'moderator' && (
            <Tag icon="shield-account" hue="teal" label={t('account.moderator')} />
          )}
          {user.invisible && <Tag icon="incognito" hue="indigo" label={t('settings.invisible')} />}
        </Row>
      </Column>
      <Column gap="xs">
        <ProgressBar
          label={remainingLabel}
          progress={(xp - levelStartXp) / (nextLevelXp - levelStartXp)}
        />
        <Row justify="space-between">
          <Text variant="captionStrong">{t('account.xp', { xp: formatNumber(xp) })}</Text>
          <Text variant="caption" color="textSecondary">
            {remainingLabel}
          </Text>
        </Row>
      </Column>
    </ProfileCard>
  );
}
