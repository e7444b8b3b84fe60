import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import type { Comment } from '../../services/api/generated';
import { Avatar } from '../common/Avatar';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';

interface CommentRowProps {
  comment: Comment;
  maxLineCount?: number;
  trailing?: ReactNode;
}

export function CommentRow({ comment, maxLineCount, trailing }: CommentRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const now = useNow();
  return (
    <Row align="flex-start" gap="md" style={[styles.row, trailing ? styles.withControl : null]}>
      <Avatar person={comment.author} />
      <Column accessible isFlexible>
        <Text variant="caption" color="textSecondary">
          <Text variant="captionStrong">
            {comment.author?.displayName ?? t('common.formerExplorer')}
          </Text>
          {` · ${formatAge(comment.createdAt, now)}`}
        </Text>
        <Text numberOfLines={maxLineCount}>{comment.body}</Text>
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  withControl: { paddingRight: SPACING.xs },
});
