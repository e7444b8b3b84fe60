import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { FormTextField } from '../../components/common/FormTextField';
import { IconButton } from '../../components/common/IconButton';
import { Card, Column, Row, Separator } from '../../components/common/Layout';
import { Screen } from '../../components/common/Screen';
import { Slider } from '../../components/common/Slider';
import { Text } from '../../components/common/Text';
import { CircleOverlay } from '../../components/map/CircleOverlay';
import { MapCamera } from '../../components/map/MapCamera';
import { PointPicker } from '../../components/map/PointPicker';
import { buildZoneCamera, ZONE_HUE, ZoneMarker } from '../../components/privateZones/ZoneMarker';
import { SPACING } from '../../constants/theme';
import { useNearbyCenter } from '../../hooks/location/usePosition';
import { useStoreApi } from '../../hooks/useAppStore';
import { useDialog } from '../../hooks/useDialog';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatter } from '../../hooks/useFormatter';
import type { ScreenProps } from '../../navigation/routes';
import { PRIVATE_ZONE_RULES, type PrivateZone } from '../../services/privateZones/privateZones';
import { locationStore } from '../../stores/locationStore';
import { privateZoneStore } from '../../stores/privateZoneStore';

export function PrivateZoneEditorScreen({
  navigation,
  route,
}: ScreenProps<'PrivateZoneEditor'>): ReactElement {
  const zone = route.params?.zone;
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { askConfirmation } = useDialog();
  const store = useStoreApi(privateZoneStore);
  const { position } = useStoreApi(locationStore).getState();
  const nearbyCenter = useNearbyCenter();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      name:
        zone?.name ?? (store.getState().zones.length === 0 ? t('privateZones.defaultName') : ''),
      radiusM: zone?.radiusM ?? PRIVATE_ZONE_RULES.defaultRadiusM,
    },
  });
  const { field: radius } = useController({ control, name: 'radiusM' });
  const [center, setCenter] = useState(zone?.center ?? position ?? nearbyCenter);
  const [camera, setCamera] = useState(() => buildZoneCamera(center, radius.value));
  const releaseDiscardGuard = useDiscardGuard(formState.isDirty);

  function closeEditor(): void {
    releaseDiscardGuard();
    navigation.goBack();
  }

  function changeRadius(radiusM: number): void {
    radius.onChange(radiusM);
    setCamera(buildZoneCamera(center, radiusM));
  }

  const saveZone = handleSubmit(({ name, radiusM }) => {
    const { lat, lng } = center;
    store
      .getState()
      .saveZone({ id: zone?.id ?? randomUUID(), name: name.trim(), center: { lat, lng }, radiusM });
    closeEditor();
  });

  async function deleteZone({ id, name }: PrivateZone): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('privateZones.deleteTitle', { name }),
      message: t('privateZones.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    store.getState().deleteZone(id);
    closeEditor();
  }

  return (
    <Screen
      title={t(zone ? 'privateZones.editTitle' : 'privateZones.newTitle')}
      header="close"
      trailing={
        zone && (
          <IconButton
            icon="trash-can-outline"
            label={t('privateZones.delete')}
            color="danger"
            onPress={() => void deleteZone(zone)}
          />
        )
      }
      footer={<Button label={t('privateZones.save')} onPress={() => void saveZone()} />}
      hasOwnScroll
    >
      <Column isFlexible gap="sm" style={styles.content}>
        <PointPicker
          initialCamera={camera}
          marker={<ZoneMarker />}
          overlays={
            <CircleOverlay
              id="private-zone"
              center={center}
              radiusM={radius.value}
              hue={ZONE_HUE}
            />
          }
          onChange={setCenter}
        >
          <MapCamera target={camera} />
        </PointPicker>
        <Text variant="caption" color="textSecondary" isCentered>
          {t('privateZones.dragHint')}
        </Text>
        <Card gap="xs" style={styles.fields}>
          <Row gap="md">
            <Text color="textSecondary">{t('privateZones.name')}</Text>
            <Column isFlexible>
              <FormTextField
                control={control}
                name="name"
                label={t('privateZones.name')}
                placeholder={t('privateZones.namePlaceholder')}
                minLength={1}
                maxLength={PRIVATE_ZONE_RULES.maxNameLength}
                isBare
              />
            </Column>
          </Row>
          <Separator />
          <Row justify="space-between" style={styles.radius}>
            <Text color="textSecondary">{t('privateZones.radius')}</Text>
            <Text variant="headline">{formatDistance(radius.value)}</Text>
          </Row>
          <Slider
            label={t('privateZones.radius')}
            value={radius.value}
            min={PRIVATE_ZONE_RULES.minRadiusM}
            max={PRIVATE_ZONE_RULES.maxRadiusM}
            step={PRIVATE_ZONE_RULES.radiusStepM}
            onChange={changeRadius}
          />
        </Card>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  fields: { paddingVertical: SPACING.xs },
  radius: { paddingTop: SPACING.sm },
});
