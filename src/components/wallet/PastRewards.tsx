import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { WalletItem } from '../../services/api/generated';
import { IconDisc } from '../common/IconDisc';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Tag } from '../common/Tag';

export function PastRewards({ items }: { items: WalletItem[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('wallet.past')}>
      {items.map(({ id, offer, shopName, state }) => (
        <ListRow
          key={id}
          leading={<IconDisc icon="ticket-confirmation-outline" hue="gray" isSquare />}
          title={offer ?? ''}
          subtitle={shopName ?? undefined}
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
