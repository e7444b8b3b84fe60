import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CommentRow } from '../../components/comments/CommentRow';
import { CommentsFooter } from '../../components/comments/CommentsFooter';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { Card } from '../../components/common/Layout';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { PinRow } from '../../components/pins/PinRow';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useCommentActions } from '../../hooks/comments/useCommentActions';
import { usePin } from '../../hooks/pins/usePin';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { ScreenProps } from '../../navigation/routes';
import { listComments } from '../../services/api/generated';
import { listCommentsQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';

export function CommentsScreen({ route, navigation }: ScreenProps<'Comments'>): ReactElement {
  const { pinId, isComposing, isReadOnly } = route.params;
  const { t } = useTranslation();
  const { client } = useRuntime();
  const { data: pin } = usePin(pinId);
  const { askAndDelete, openReport } = useCommentActions();
  const request = { client, path: { id: pinId } };
  const list = usePagedQuery({
    queryKey: listCommentsQueryKey(request),
    fetchPage: (cursor) => listComments({ ...request, query: { cursor } }),
  });

  return (
    <Screen
      title={t('pins.comments.title')}
      hasOwnScroll
      footer={pin && !isReadOnly && <CommentsFooter pin={pin} autoFocus={isComposing} />}
    >
      <PagedList
        list={list}
        header={
          pin && (
            <Card isFlush>
              <PinRow pin={pin} onPress={() => navigation.goBack()} />
            </Card>
          )
        }
        renderItem={(comment) => (
          <CommentRow
            comment={comment}
            control={
              <IconButton
                icon={comment.isMine ? 'delete-outline' : 'flag-outline'}
                label={t(comment.isMine ? 'pins.comments.delete' : 'pins.comments.report')}
                variant="plain"
                color="textSecondary"
                onPress={() => (comment.isMine ? void askAndDelete(comment) : openReport(comment))}
              />
            }
          />
        )}
        empty={
          <EmptyState
            icon="comment-text-outline"
            title={t('pins.comments.emptyTitle')}
            message={t('pins.comments.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
