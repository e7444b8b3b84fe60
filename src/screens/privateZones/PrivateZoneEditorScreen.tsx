import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { Column } from '../../components/common/Layout';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { CircleOverlay } from '../../components/map/CircleOverlay';
import { MapCamera } from '../../components/map/MapCamera';
import { PointPicker } from '../../components/map/PointPicker';
import { PrivateZoneFields } from '../../components/privateZones/PrivateZoneFields';
import { buildZoneCamera, ZONE_HUE, ZoneMarker } from '../../components/privateZones/ZoneMarker';
import { SPACING } from '../../constants/theme';
import { useInitialPoint } from '../../hooks/location/useInitialPoint';
import { useStoreApi } from '../../hooks/useAppStore';
import { useDialog } from '../../hooks/useDialog';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/routes';
import { PRIVATE_ZONE_RULES, type PrivateZone } from '../../services/privateZones/privateZones';
import { privateZoneStore } from '../../stores/privateZoneStore';
import { calculateDistanceM } from '../../utils/geo';

/** The map reports its centre with a rounding error, also when the user has not dragged it. */
const MIN_MOVE_DISTANCE_M = 5;

export function PrivateZoneEditorScreen({
  navigation,
  route,
}: ScreenProps<'PrivateZoneEditor'>): ReactElement {
  const zone = route.params?.zone;
  const { t } = useTranslation();
  const { askConfirmation } = useDialog();
  const store = useStoreApi(privateZoneStore);
  const initialPoint = useInitialPoint();
  const initialCenter = zone?.center ?? initialPoint;
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      name:
        zone?.name ?? (store.getState().zones.length === 0 ? t('privateZones.defaultName') : ''),
      radiusM: zone?.radiusM ?? PRIVATE_ZONE_RULES.defaultRadiusM,
    },
  });
  const { field: radius } = useController({ control, name: 'radiusM' });
  const [center, setCenter] = useState(initialCenter);
  const [camera, setCamera] = useState(() => buildZoneCamera(center, radius.value));
  const isMoved = calculateDistanceM(initialCenter, center) >= MIN_MOVE_DISTANCE_M;
  const releaseDiscardGuard = useDiscardGuard(formState.isDirty || isMoved);

  function closeEditor(): void {
    releaseDiscardGuard();
    navigation.goBack();
  }

  function changeRadius(radiusM: number): void {
    radius.onChange(radiusM);
    setCamera(buildZoneCamera(center, radiusM));
  }

  const saveZone = handleSubmit(({ name, radiusM }) => {
    const id = zone?.id ?? randomUUID();
    store.getState().saveZone({ id, name: name.trim(), center, radiusM });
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
          onChange={({ lat, lng }) => setCenter({ lat, lng })}
        >
          <MapCamera target={camera} />
        </PointPicker>
        <Text variant="caption" color="textSecondary" isCentered>
          {t('privateZones.dragHint')}
        </Text>
        <PrivateZoneFields control={control} onRadiusChange={changeRadius} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
