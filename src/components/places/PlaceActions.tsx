import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { usePlaceFollow } from '../../hooks/follows/usePlaceFollow';
import type { Place } from '../../services/api/generated';
import { showToast } from '../../utils/toast';
import { ActionRow, type Action } from '../common/ActionRow';

interface PlaceActionsProps {
  place: Place;
  onAddMemory: () => void;
}

export function PlaceActions({ place, onAddMemory }: PlaceActionsProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useRuntime().services;
  const { isFollowed, toggleFollow } = usePlaceFollow(place);

  function openDirections(): void {
    system.openDirections(place).catch(() => showToast('error', t('places.directionsFailed')));
  }

  const actions: Action[] = [
    { label: t('places.directions'), icon: 'directions', isPrimary: true, onPress: openDirections },
    {
      label: t(isFollowed ? 'places.following' : 'places.follow'),
      icon: isFollowed ? 'bookmark-check' : 'bookmark-outline',
      onPress: toggleFollow,
    },
    { label: t('places.addMemory'), icon: 'image-plus', onPress: onAddMemory },
  ];
  return <ActionRow actions={actions} />;
}
