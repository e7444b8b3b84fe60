import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TARGET_STYLES } from '../../constants/reports';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import type { ModerationItem } from '../../services/api/generated';
import { joinDetails } from '../../utils/text';
import { Icon } from '../common/Icon';
import { IconDisc } from '../common/IconDisc';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Photo } from '../photos/Photo';
import { PinMarker } from '../pins/PinMarker';

/** Returns the function that opens the item where users see it. A user has no such screen. */
function useOpenItem({ targetType, targetId, parentId }: ModerationItem): (() => void) | null {
  const navigation = useNavigation();
  const screenId = parentId ?? targetId;
  switch (targetType) {
    case 'pin':
    case 'comment':
      return () => navigation.navigate('Pin', { pinId: screenId });
    case 'place':
    case 'memory':
      return () => navigation.navigate('Place', { placeId: screenId });
    case 'community':
      return () => navigation.navigate('Community', { communityId: screenId });
    case 'world':
      return () => navigation.navigate('World', { worldId: screenId });
    case 'user':
      return null;
  }
}

export function ReportedContent({ item }: { item: ModerationItem }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatAge } = useFormatter();
  const now = useNow();
  const openItem = useOpenItem(item);
  const authorName = item.author?.displayName ?? t('moderation.noAuthor');
  const heading = (
    <Row gap="md" style={styles.heading}>
      {item.pinCategory ? (
        <PinMarker category={item.pinCategory} />
      ) : (
        <IconDisc {...TARGET_STYLES[item.targetType]} size={SIZES.pin} isSolid />
      )}
      <Column isFlexible>
        <Text variant="rowTitle">{item.title ?? authorName}</Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(
            item.title !== null && item.targetType !== 'user' && authorName,
            item.author && t('common.level', { level: item.author.level }),
            formatAge(item.createdAt, now),
            item.editedAt !== null && t('pins.edited'),
          )}
        </Text>
      </Column>
      {openItem && <Icon name="chevron-right" size={20} color="textSecondary" />}
    </Row>
  );

  return (
    <View style={[styles.frame, { backgroundColor: colors.background }]}>
      {openItem ? <Touchable onPress={openItem}>{heading}</Touchable> : heading}
      {item.text ? <Text>{item.text}</Text> : null}
      {item.photoUrl !== null && <Photo uri={item.photoUrl} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.small },
  heading: { minHeight: SIZES.touchTarget },
});
