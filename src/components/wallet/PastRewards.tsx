import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import type { WalletItem } from '../../services/api/generated';
import { IconDisc } from '../common/IconDisc';
import { Column } from '../common/Layout';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';

export function PastRewards({ items }: { items: WalletItem[] }): ReactElement {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const now = useNow();
  return (
    <ListGroup title={t('wallet.past')}>
      {items.map(({ id, offer, shopName, state, redeemedAt }) => (
        <ListRow
          key={id}
          leading={<IconDisc icon="ticket-confirmation-outline" hue="gray" isSquare />}
          title={offer ?? ''}
          subtitle={shopName ?? undefined}
          trailing={
            <Column align="center" gap="xs">
              <Tag
                label={t(state === 'redeemed' ? 'wallet.states.redeemed' : 'wallet.states.expired')}
              />
              {/* The age lets staff tell a redemption at their counter from an earlier one. */}
              {redeemedAt && (
                <Text variant="label" color="textSecondary">
                  {formatAge(redeemedAt, now)}
                </Text>
              )}
            </Column>
          }
        />
      ))}
    </ListGroup>
  );
}
