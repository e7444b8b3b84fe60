import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Community } from '../../services/api/generated';
import { COMMUNITY_ICONS, getCommunityHue } from '../../services/communities/communityStyle';
import { Column, Row } from '../common/Layout';
import { NameHeading } from '../common/NameHeading';
import { Notice } from '../common/Notice';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';

export function CommunityHeading({ community }: { community: Community }): ReactElement {
  const { t } = useTranslation();
  const { id, name, kind, description, memberCount, isMember, status } = community;
  return (
    <Column gap="sm">
      {status === 'hidden' && (
        <Notice
          tone="warning"
          icon="eye-off"
          title={t('communities.hiddenTitle')}
          message={t('communities.hiddenMessage')}
        />
      )}
      <NameHeading name={name} />
      <Row gap="xs" isWrapping>
        <Tag
          icon={COMMUNITY_ICONS[kind]}
          hue={getCommunityHue(id)}
          label={t(`communities.kinds.${kind}`)}
        />
        <Tag icon="account-multiple" label={t('communities.memberCount', { count: memberCount })} />
        {isMember && <Tag icon="check" hue="green" label={t('communities.joined')} />}
      </Row>
      {description !== '' && <Text>{description}</Text>}
    </Column>
  );
}
