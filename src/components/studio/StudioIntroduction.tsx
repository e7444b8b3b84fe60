import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADII } from '../../constants/theme';
import { IconDisc } from '../common/IconDisc';
import { Column } from '../common/Layout';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { WorldCover } from '../worlds/WorldCover';

const STEPS = [
  { name: 'route', icon: 'map-marker-path', hue: 'blue' },
  { name: 'story', icon: 'puzzle', hue: 'purple' },
  { name: 'reward', icon: 'gift', hue: 'amber' },
] as const;

/** What a creator with no World sees. */
export function StudioIntroduction(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <WorldCover world={{ id: 'studio', coverUrl: null }} style={styles.cover} />
      <Column gap="xs">
        <Text role="heading" variant="title">
          {t('studio.introduction.title')}
        </Text>
        <Text color="textSecondary">{t('studio.introduction.message')}</Text>
      </Column>
      <ListGroup>
        {STEPS.map(({ name, icon, hue }) => (
          <ListRow
            key={name}
            leading={<IconDisc icon={icon} hue={hue} />}
            title={t(`studio.introduction.${name}.title`)}
            subtitle={t(`studio.introduction.${name}.message`)}
          />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({ cover: { aspectRatio: 2, borderRadius: RADII.panel } });
