import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useFollowPins } from '../../hooks/follows/useFollowPins';
import { useMapNavigation } from '../../hooks/map/useMapNavigation';
import { useConfig } from '../../hooks/useConfig';
import type { Follow } from '../../services/api/generated';
import { Icon } from '../common/Icon';
import { Card, Column, Separator } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { PinRow } from '../pins/PinRow';
import { AreaCaption } from './AreaCaption';
import { AreaMap } from './AreaMap';
import { AreaStatus } from './AreaStatus';
import { AreaThumbnail } from './AreaThumbnail';

const MAP_HEIGHT = 232;
const PREVIEW_PIN_COUNT = 2;

export function AreaCard({ follow, hasMap }: { follow: Follow; hasMap: boolean }): ReactElement {
  const navigation = useNavigation();
  const { openPinScreen } = useMapNavigation();
  const pins = useFollowPins(follow.id).items;
  const { hazardCategories } = useConfig();
  const previewPins = [
    ...pins.filter(({ category }) => hazardCategories.includes(category)),
    ...pins.filter(({ category }) => !hazardCategories.includes(category)),
  ].slice(0, PREVIEW_PIN_COUNT);
  const openArea = (): void => navigation.navigate('Area', { followId: follow.id });
  return (
    <Card isFlush>
      {hasMap && (
        // A shortcut for touch only. Screen readers use the heading below.
        <Pressable accessible={false} tabIndex={-1} onPress={openArea}>
          <AreaMap area={follow} pins={pins} height={MAP_HEIGHT} />
        </Pressable>
      )}
      <Touchable onPress={openArea} style={styles.heading}>
        {!hasMap && <AreaThumbnail area={follow} pins={pins} />}
        <Column isFlexible gap="sm">
          <Column>
            <Text variant={hasMap ? 'title' : 'headline'} numberOfLines={2}>
              {follow.label}
            </Text>
            <AreaCaption follow={follow} />
          </Column>
          <AreaStatus follow={follow} />
        </Column>
        <Icon name="chevron-right" size={20} color="textSecondary" />
      </Touchable>
      {previewPins.map((pin) => (
        <Fragment key={pin.id}>
          <Separator inset={SPACING.lg} />
          <PinRow pin={pin} onPress={() => openPinScreen(pin)} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
