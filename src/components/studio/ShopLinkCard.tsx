import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShopLink } from '../../hooks/studio/useShopLink';
import { useFormatter } from '../../hooks/useFormatter';
import type { Reward } from '../../services/api/generated';
import { Button } from '../common/Button';
import { IconDisc } from '../common/IconDisc';
import { Card, Column, Row } from '../common/Layout';
import { Notice } from '../common/Notice';
import { StatRow } from '../common/StatRow';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';

/** A saved reward's stock, and the secret link with which its shop redeems codes. */
export function ShopLinkCard({ reward }: { reward: Reward }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { hasLink, canShareLink, isCreating, isRevoking, shareLink, renewLink, revokeLink } =
    useShopLink(reward);
  const issuedCount = reward.quantity - reward.remaining;
  return (
    <>
      {reward.isPaused && <Notice tone="warning" icon="pause" title={t('studio.reward.paused')} />}
      {issuedCount > 0 && (
        <StatRow
          stats={[
            { value: formatNumber(issuedCount), label: t('studio.stats.issued') },
            { value: formatNumber(reward.redeemedCount), label: t('studio.stats.redeemed') },
            { value: formatNumber(reward.remaining), label: t('studio.stats.remaining') },
          ]}
        />
      )}
      <Card gap="md">
        <Row gap="md">
          <IconDisc icon="storefront" hue="teal" />
          <Column isFlexible>
            <Text role="heading" variant="headline">
              {t('studio.shopLink.title')}
            </Text>
          </Column>
          {hasLink && <Tag icon="link-variant" hue="green" label={t('studio.shopLink.active')} />}
        </Row>
        <Text variant="caption" color="textSecondary">
          {t(canShareLink ? 'studio.shopLink.message' : 'studio.shopLink.sharedMessage')}
        </Text>
        <Column gap="sm">
          <Button
            isCompact
            variant="secondary"
            icon={canShareLink ? 'export-variant' : 'autorenew'}
            label={t(canShareLink ? 'studio.shopLink.share' : 'studio.shopLink.renew.label')}
            isLoading={isCreating}
            onPress={canShareLink ? shareLink : () => void renewLink()}
          />
          {hasLink && (
            <Button
              isCompact
              variant="destructive"
              icon="link-variant-off"
              label={t('studio.shopLink.revoke.label')}
              isLoading={isRevoking}
              onPress={() => void revokeLink()}
            />
          )}
        </Column>
      </Card>
    </>
  );
}
