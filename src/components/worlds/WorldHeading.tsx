import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useConfig } from '../../hooks/useConfig';
import { useLocale } from '../../hooks/useFormatter';
import type { World } from '../../services/api/generated';
import { getCityName } from '../../services/settings/getCityName';
import { joinDetails } from '../../utils/text';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { LengthTags, RewardsTag } from './WorldTags';

export function WorldHeading({ world }: { world: World }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const city = useConfig().cities.find(({ id }) => id === world.cityId);
  return (
    <Column gap="sm">
      <Column>
        <Text variant="captionStrong" color="accent">
          {joinDetails(
            world.isFeatured && t('worlds.featured'),
            city && getCityName(city, locale),
            world.progress?.completedAt && t('worlds.completed'),
          )}
        </Text>
        <Text role="heading" variant="display" style={styles.title}>
          {world.title}
        </Text>
      </Column>
      <Row isWrapping>
        <LengthTags world={world} />
        <RewardsTag world={world} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ title: { fontSize: 26, lineHeight: 34 } });
