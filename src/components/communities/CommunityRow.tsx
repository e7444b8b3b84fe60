import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useMembership } from '../../hooks/communities/useMembership';
import type { Community } from '../../services/api/generated';
import { getCommunityHue, getInitials } from '../../services/communities/communityStyle';
import { joinDetails } from '../../utils/text';
import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface CommunityRowProps {
  community: Community;
  onJoin: () => void;
}

export function CommunityRow({ community, onJoin }: CommunityRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, kind, memberCount, isMember } = community;
  const { join, isSaving } = useMembership(id);
  const hue = getCommunityHue(id);
  const { tint } = useTheme().getHue(hue);
  return (
    <Row style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate('Community', { communityId: id })}
        style={styles.link}
      >
        <View aria-hidden style={[styles.emblem, { backgroundColor: tint }]}>
          <Text variant="headline" hue={hue} allowFontScaling={false}>
            {getInitials(name)}
          </Text>
        </View>
        <Column isFlexible>
          <Text variant="rowTitle" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(
              t(`communities.kinds.${kind}`),
              t('communities.memberCount', { count: memberCount }),
            )}
          </Text>
        </Column>
      </Touchable>
      {isMember || isSaving ? (
        <View accessible role="img" aria-label={t('communities.joined')} style={styles.joined}>
          <Icon name="check-circle" color="success" />
        </View>
      ) : (
        <Chip
          label={t('communities.join')}
          onPress={() => {
            onJoin();
            join();
          }}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  emblem: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    borderCurve: 'continuous',
  },
  joined: { paddingHorizontal: SPACING.lg },
});
