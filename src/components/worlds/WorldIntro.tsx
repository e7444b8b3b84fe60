import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import type { World } from '../../services/api/generated';
import { joinDetails } from '../../utils/text';
import { Avatar } from '../common/Avatar';
import { IconDisc } from '../common/IconDisc';
import { Card, Column, Separator } from '../common/Layout';
import { ListRow } from '../common/ListRow';
import { StoryText } from './StoryText';
import { WorldCover } from './WorldCover';

/** The cover, the opening of the story and its creator. */
export function WorldIntro({ world }: { world: World }): ReactElement {
  const { t } = useTranslation();
  const { isOfficial, creator, playerCount } = world;
  const name = isOfficial ? 'Quanh' : (creator?.displayName ?? t('common.formerExplorer'));
  return (
    <Card isFlush>
      <WorldCover world={world} style={styles.cover} />
      {world.description !== '' && (
        <>
          <Column style={styles.description}>
            <StoryText text={world.description} />
          </Column>
          <Separator inset={SPACING.lg} />
        </>
      )}
      <ListRow
        leading={
          isOfficial ? (
            <IconDisc icon="check-decagram" hue="blue" size={36} isSolid />
          ) : (
            <Avatar person={creator} />
          )
        }
        title={t('worlds.createdBy', { name })}
        subtitle={joinDetails(
          t(`worlds.languages.${world.locale}`),
          playerCount > 0 && t('worlds.playerCount', { count: playerCount }),
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 2 },
  description: { padding: SPACING.lg },
});
