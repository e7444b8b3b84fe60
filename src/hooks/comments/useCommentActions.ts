import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { deleteComment, type Comment } from '../../services/api/generated';
import { useDialog } from '../useDialog';
import { useInvalidate } from '../useInvalidate';
import { useSignInGate } from '../useSignInGate';

interface CommentActions {
  askAndDelete: (comment: Comment) => Promise<void>;
  openReport: (comment: Comment) => void;
}

export function useCommentActions(): CommentActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { client } = useRuntime();
  const { askConfirmation } = useDialog();
  const invalidate = useInvalidate();
  const requireSignIn = useSignInGate();
  const deletion = useMutation({
    mutationFn: (id: string) => deleteComment({ client, path: { id } }),
    onSettled: () => invalidate('listComments', 'getPin'),
  });

  return {
    async askAndDelete({ id, body }) {
      const isConfirmed = await askConfirmation({
        title: t('pins.comments.deleteQuestion'),
        message: body,
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) deletion.mutate(id);
    },
    openReport({ id, authorId }) {
      requireSignIn(() =>
        navigation.navigate('Report', { targetType: 'comment', targetId: id, authorId }),
      );
    },
  };
}
