import { StackActions } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card, Row } from '../../components/common/Layout';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { CircleOverlay } from '../../components/map/CircleOverlay';
import { PointPicker } from '../../components/map/PointPicker';
import { DraftMarker } from '../../components/posting/DraftMarker';
import { STREET_ZOOM } from '../../components/posting/LocationCard';
import { PointSummary } from '../../components/posting/PointSummary';
import { SPACING } from '../../constants/theme';
import { usePosition } from '../../hooks/location/usePosition';
import { useConfig } from '../../hooks/useConfig';
import { useFormatter } from '../../hooks/useFormatter';
import type { ScreenProps } from '../../navigation/routes';
import { calculateDistanceM } from '../../utils/geo';

export function PinLocationScreen({ navigation, route }: ScreenProps<'PinLocation'>): ReactElement {
  const { point: initialPoint, category, formRoute } = route.params;
  const { t } = useTranslation();
  const { postRadiusM } = useConfig().pin;
  const { formatDistance } = useFormatter();
  const origin = usePosition() ?? initialPoint;
  const [point, setPoint] = useState(initialPoint);
  const isTooFar = calculateDistanceM(origin, point) > postRadiusM;

  const footer = (
    <>
      <Text
        role={isTooFar ? 'alert' : undefined}
        variant="caption"
        color={isTooFar ? 'danger' : 'textSecondary'}
        isCentered
      >
        {t(isTooFar ? 'posting.tooFar' : 'posting.locationHint', {
          distance: formatDistance(postRadiusM),
        })}
      </Text>
      <Button
        label={t('posting.useSpot')}
        isDisabled={isTooFar}
        onPress={() =>
          navigation.dispatch(
            StackActions.popTo(formRoute, { pickedPoint: point }, { merge: true }),
          )
        }
      />
    </>
  );

  return (
    <Screen title={t('posting.locationTitle')} footer={footer} hasOwnScroll>
      <Card isFlush isFlexible style={styles.card}>
        <PointPicker
          initialCamera={{ center: initialPoint, zoom: STREET_ZOOM }}
          marker={<DraftMarker category={category} />}
          overlays={
            <CircleOverlay
              id="post-radius"
              center={origin}
              radiusM={postRadiusM}
              hue={isTooFar ? 'red' : 'blue'}
              isBoundary
            />
          }
          onChange={({ lat, lng }) => setPoint({ lat, lng })}
        />
        <Row style={styles.summary}>
          <PointSummary point={point} />
        </Row>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs, padding: SPACING.xs },
  summary: { padding: SPACING.md },
});
