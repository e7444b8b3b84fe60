import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useModerationAction } from '../../hooks/moderation/useModerationAction';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSignInGate } from '../../hooks/useSignInGate';
import type { World } from '../../services/api/generated';
import { ListGroup } from '../common/ListGroup';
import { ListRow, SwitchRow } from '../common/ListRow';

/** Reporting, and featuring for a moderator. */
export function WorldActions({ world }: { world: World }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useSignInGate();
  const { applyAction } = useModerationAction();
  const canFeature = useCurrentUser()?.role === 'moderator' && world.status === 'published';
  const target = { targetType: 'world', targetId: world.id } as const;
  if (world.isMine && !canFeature) return null;
  return (
    <ListGroup>
      {canFeature && (
        <SwitchRow
          icon="star"
          hue="amber"
          title={t('worlds.feature')}
          isOn={world.isFeatured}
          onChange={(isOn) => applyAction({ ...target, action: isOn ? 'feature' : 'unfeature' })}
        />
      )}
      {!world.isMine && (
        <ListRow
          icon="flag"
          title={t('worlds.report')}
          onPress={() =>
            requireSignIn(() =>
              navigation.navigate('Report', { ...target, authorId: world.creatorId }),
            )
          }
        />
      )}
    </ListGroup>
  );
}
