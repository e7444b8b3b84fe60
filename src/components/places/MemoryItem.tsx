import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useDeleteMemory } from '../../hooks/places/useDeleteMemory';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { useSignInGate } from '../../hooks/useSignInGate';
import type { Memory } from '../../services/api/generated';
import { Avatar } from '../common/Avatar';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Photo } from '../photos/Photo';

export function MemoryItem({ memory }: { memory: Memory }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatAge } = useFormatter();
  const now = useNow();
  const requireSignIn = useSignInGate();
  const deleteMemory = useDeleteMemory(memory.id);
  const { id, author, authorId, text, photoUrl, isMine } = memory;
  const authorName = author?.displayName ?? t('common.formerExplorer');

  function reportMemory(): void {
    requireSignIn(() =>
      navigation.navigate('Report', { targetType: 'memory', targetId: id, authorId }),
    );
  }

  return (
    <Column gap="sm" style={styles.item}>
      <Row gap="md" style={styles.byline}>
        <Avatar person={author} />
        <Column isFlexible>
          <Text variant="captionStrong" numberOfLines={1}>
            {authorName}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatAge(memory.createdAt, now)}
          </Text>
        </Column>
        <IconButton
          variant="plain"
          color="textSecondary"
          icon={isMine ? 'trash-can-outline' : 'flag-outline'}
          label={t(isMine ? 'places.memories.delete' : 'places.memories.report')}
          onPress={isMine ? () => void deleteMemory() : reportMemory}
        />
      </Row>
      {text !== '' && <Text>{text}</Text>}
      {photoUrl !== null && <Photo uri={photoUrl} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  item: { padding: SPACING.lg, paddingTop: SPACING.md },
  byline: { marginRight: -SPACING.sm },
});
