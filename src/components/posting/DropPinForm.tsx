import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useMapNavigation } from '../../hooks/map/useMapNavigation';
import { useDevicePoint } from '../../hooks/posting/useDevicePoint';
import { usePinForm } from '../../hooks/posting/usePinForm';
import { useSubmitDraft } from '../../hooks/posting/useSubmitDraft';
import type { Point } from '../../models/geo';
import type { FloodDepth, Pin, PinCategory } from '../../services/api/generated';
import type { PinFormValues } from '../../services/posting/pinForm';
import { listSuggestedTitles } from '../../services/posting/suggestedTitles';
import { Button } from '../common/Button';
import { Card, Column } from '../common/Layout';
import { SectionTitle } from '../common/ListGroup';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { FloodDepthPicker } from '../hazards/FloodDepthPicker';
import { CategoryGrid } from './CategoryGrid';
import { DraftMarker } from './DraftMarker';
import { DuplicateOffer } from './DuplicateOffer';
import { LocatingCard } from './LocatingCard';
import { LocationCard } from './LocationCard';
import { PinContentCard } from './PinContentCard';
import { PinFormFooter } from './PinFormFooter';

interface DropPinFormProps {
  defaultValues: PinFormValues;
  pickedPoint: Point | undefined;
  /** The stored draft that the form edits. */
  draftId?: string;
}

export function DropPinForm({
  defaultValues,
  pickedPoint,
  draftId,
}: DropPinFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showPostedPin } = useMapNavigation();
  const controller = usePinForm(defaultValues, pickedPoint);
  const submitDraft = useSubmitDraft(controller, draftId);
  const device = useDevicePoint();
  const { control, getValues, setValue, handleSubmit, formState } = controller.form;
  const [category, floodDepth, chosenPoint] = useWatch({
    control,
    name: ['category', 'floodDepth', 'point'],
  });
  const point = chosenPoint ?? device.point;
  const isPositionMissing = !point && device.hasFailed;

  function selectCategory(nextCategory: PinCategory): void {
    if (nextCategory === category) return;
    if (listSuggestedTitles(category, t).includes(getValues('title'))) setValue('title', '');
    setValue('floodDepth', null);
    controller.setCategory(nextCategory);
  }

  // The depth says enough, so it also fills an empty title.
  function selectFloodDepth(depth: FloodDepth): void {
    setValue('floodDepth', depth, { shouldDirty: true });
    if (getValues('title') === '')
      setValue('title', t('posting.suggestions.flooding.first'), { shouldValidate: true });
  }

  function showConfirmedPin(pin: Pin): void {
    controller.releaseDiscardGuard();
    showPostedPin(pin);
  }

  const submitForm = handleSubmit(async (values) => {
    const pinPoint = point ?? (await device.requestPoint());
    if (!category || !pinPoint || !(await controller.confirmPoint(pinPoint))) return;
    await submitDraft({ ...values, category, point: pinPoint });
  });

  const footer = isPositionMissing ? (
    <>
      <Notice
        tone="warning"
        icon="crosshairs-question"
        title={t('posting.locatingFailed')}
        message={t('posting.locatingHint')}
      />
      <Button label={t('common.retry')} onPress={() => void device.requestPoint()} />
    </>
  ) : (
    <PinFormFooter
      control={control}
      submitLabel={t('posting.post')}
      onSubmit={() => void submitForm()}
    />
  );

  return (
    <Screen
      title={t(draftId ? 'drafts.editTitle' : 'posting.dropTitle')}
      header="close"
      footer={footer}
    >
      <Column gap="md" style={{ pointerEvents: formState.isSubmitting ? 'none' : 'auto' }}>
        <CategoryGrid value={category} onChange={selectCategory} />
        {category === 'flooding' && (
          <Card isFlush gap="sm" style={styles.depth}>
            <SectionTitle>{t('hazards.depthQuestion')}</SectionTitle>
            <FloodDepthPicker value={floodDepth} onChange={selectFloodDepth} />
          </Card>
        )}
        {category && point && !draftId && (
          <DuplicateOffer
            category={category}
            point={point}
            floodDepth={floodDepth}
            onConfirmed={showConfirmedPin}
          />
        )}
        <PinContentCard form={controller.form} />
        {point ? (
          <LocationCard
            point={point}
            marker={<DraftMarker category={category} />}
            onMove={() =>
              navigation.navigate('PinLocation', {
                point,
                category,
                formRoute: draftId ? 'EditDraft' : 'DropPin',
              })
            }
          />
        ) : (
          !isPositionMissing && <LocatingCard />
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ depth: { padding: SPACING.md } });
