import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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
  /** Sits in the corner, so that the text has the row's whole width. */
  control?: ReactElement;
}

export function CommentRow({ comment, maxLineCount, control }: CommentRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const now = useNow();
  return (
    <Row align="flex-start" gap="md" style={styles.row}>
      <Avatar person={comment.author} />
      <Column accessible isFlexible>
        <Row gap="xs" style={control && styles.besideControl}>
          <Text variant="captionStrong" numberOfLines={1}>
            {comment.author?.displayName ?? t('common.formerExplorer')}
          </Text>
          <Text variant="caption" color="textSecondary" style={styles.age}>
            {`· ${formatAge(comment.createdAt, now)}`}
          </Text>
        </Row>
        <Text numberOfLines={maxLineCount}>{comment.body}</Text>
      </Column>
      {control && <View style={styles.control}>{control}</View>}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  age: { flexShrink: 0 },
  besideControl: { marginRight: SPACING.xxl, marginBottom: SPACING.xs },
  control: { position: 'absolute', top: 0, right: SPACING.xs },
});
