import { addDays } from 'date-fns/addDays';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useCity, useConfig } from '../../hooks/useConfig';
import { useDialog } from '../../hooks/useDialog';
import type { Reward } from '../../services/api/generated';
import { parseIsoDate, toIsoDate } from '../../utils/isoDate';
import { Card } from '../common/Layout';
import { ListGroup } from '../common/ListGroup';
import { SwitchRow } from '../common/ListRow';
import { TextField } from '../common/TextField';
import { DateTimeField } from '../posting/DateTimeField';
import type { CheckpointFieldsProps } from './checkpointFields';
import { EditorSection, FieldNote } from './EditorSection';
import { ShopLinkCard } from './ShopLinkCard';

const DEFAULT_VALIDITY_DAYS = 30;

export function RewardSection({
  checkpoint,
  savedReward,
  getError,
  onChange,
}: CheckpointFieldsProps & { savedReward: Reward | null }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const rules = useConfig().world;
  const { utcOffsetMinutes } = useCity();
  const { askConfirmation } = useDialog();
  const isExpired = checkpoint.validUntil < toIsoDate(clock.now(), utcOffsetMinutes);

  async function toggleReward(hasReward: boolean): Promise<void> {
    const isInUse =
      savedReward && (savedReward.hasShopLink || savedReward.remaining < savedReward.quantity);
    if (!hasReward && isInUse) {
      const isConfirmed = await askConfirmation({
        title: t('studio.reward.removeTitle'),
        message: t('studio.reward.removeMessage'),
        confirmLabel: t('studio.reward.remove'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    const defaultDay = toIsoDate(addDays(clock.now(), DEFAULT_VALIDITY_DAYS), utcOffsetMinutes);
    onChange({ hasReward, validUntil: checkpoint.validUntil || defaultDay });
  }

  return (
    <EditorSection title={t('studio.reward.title')}>
      <ListGroup>
        <SwitchRow
          icon="gift"
          hue="amber"
          title={t('studio.reward.toggle')}
          subtitle={t('studio.reward.toggleHint')}
          isOn={checkpoint.hasReward}
          onChange={(isOn) => void toggleReward(isOn)}
        />
      </ListGroup>
      {checkpoint.hasReward && (
        <>
          <TextField
            label={t('studio.reward.shopName')}
            placeholder={t('studio.reward.shopNamePlaceholder')}
            value={checkpoint.shopName}
            maxLength={rules.maxShopNameLength}
            error={getError('shopName')}
            onChangeText={(shopName) => onChange({ shopName })}
          />
          <TextField
            label={t('studio.reward.offer')}
            placeholder={t('studio.reward.offerPlaceholder')}
            value={checkpoint.offer}
            maxLength={rules.maxOfferLength}
            error={getError('offer')}
            onChangeText={(offer) => onChange({ offer })}
          />
          <TextField
            inputMode="numeric"
            label={t('studio.reward.quantity')}
            hint={t('studio.reward.quantityHint')}
            value={checkpoint.quantity}
            error={getError('quantity')}
            onChangeText={(quantity) => onChange({ quantity })}
          />
          <Card>
            <DateTimeField
              mode="date"
              label={t('studio.reward.validUntil')}
              value={parseIsoDate(checkpoint.validUntil, utcOffsetMinutes)}
              error={isExpired ? t('studio.reward.expired') : getError('validUntil')}
              onChange={(date) => onChange({ validUntil: toIsoDate(date, utcOffsetMinutes) })}
            />
          </Card>
          {savedReward ? (
            <ShopLinkCard key={savedReward.id} reward={savedReward} />
          ) : (
            <FieldNote hint={t('studio.shopLink.unsaved')} />
          )}
        </>
      )}
    </EditorSection>
  );
}
