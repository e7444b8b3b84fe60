import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import type { WalletItem } from '../../services/api/generated';
import { joinDetails } from '../../utils/text';
import { IconDisc } from '../common/IconDisc';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Tag } from '../common/Tag';

export function PastRewards({ items }: { items: WalletItem[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const now = useNow();
  return (
    <ListGroup title={t('wallet.past')}>
      {items.map(({ id, offer, shopName, state, redeemedAt }) => (
        <ListRow
          key={id}
          leading={<IconDisc icon="ticket-confirmation-outline" hue="gray" isSquare />}
          title={offer ?? ''}
          // The time lets staff tell a redemption at their counter from an earlier one.
          subtitle={joinDetails(shopName, redeemedAt && formatDateTime(redeemedAt, now))}
          trailing={
            <Tag
              label={t(state === 'redeemed' ? 'wallet.states.redeemed' : 'wallet.states.expired')}
            />
          }
        />
      ))}
    </ListGroup>
  );
}
