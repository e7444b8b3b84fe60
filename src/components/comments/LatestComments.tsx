import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { PIN_REFETCH_INTERVAL_MS } from '../../hooks/pins/usePin';
import type { Pin } from '../../services/api/generated';
import { listCommentsOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Touchable } from '../common/Touchable';
import { CommentRow } from './CommentRow';

const LATEST_COUNT = 2;
const MAX_LINE_COUNT = 3;

interface LatestCommentsProps {
  pin: Pin;
  isReadOnly: boolean;
}

export function LatestComments({ pin, isReadOnly }: LatestCommentsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { client } = useRuntime();
  const { data } = useQuery({
    ...listCommentsOptions({ client, path: { id: pin.id }, query: { limit: LATEST_COUNT } }),
    refetchInterval: PIN_REFETCH_INTERVAL_MS,
  });
  if (!data?.items.length) return null;

  const openComments = (): void => navigation.navigate('Comments', { pinId: pin.id, isReadOnly });
  return (
    <ListGroup>
      {data.items.map((comment) => (
        <Touchable key={comment.id} onPress={openComments}>
          <CommentRow comment={comment} maxLineCount={MAX_LINE_COUNT} />
        </Touchable>
      ))}
      {data.nextCursor !== null && (
        <ListRow
          title={t('pins.comments.showAll')}
          value={String(pin.commentCount)}
          onPress={openComments}
        />
      )}
    </ListGroup>
  );
}
