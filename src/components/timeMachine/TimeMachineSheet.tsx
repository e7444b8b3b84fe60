import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePinCountInView } from '../../hooks/map/useMarkers';
import { useTiles } from '../../hooks/map/useTiles';
import { useTimeMachine } from '../../hooks/map/useTimeMachine';
import { useFormatter } from '../../hooks/useFormatter';
import { joinDetails } from '../../utils/text';
import { Button } from '../common/Button';
import { Card, Row } from '../common/Layout';
import { Slider } from '../common/Slider';
import { Text } from '../common/Text';
import { MapSheet } from '../map/MapSheet';
import { ActivityHistogram } from './ActivityHistogram';

const SHEET_HEIGHT = 296;

export function TimeMachineSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration } = useFormatter();
  const { offsetHours, maxOffsetHours, timestamp, setOffsetHours } = useTimeMachine();
  const count = usePinCountInView();
  const isLoaded = useTiles().status === 'loaded';
  const range = formatDuration(hoursToMilliseconds(maxOffsetHours));
  const offset = formatDuration(hoursToMilliseconds(Math.abs(offsetHours)));

  function describePosition(): string {
    if (offsetHours === 0) return t('timeMachine.hint');
    if (offsetHours < 0)
      return joinDetails(
        t('units.ago', { age: offset }),
        isLoaded && t('timeMachine.pastCount', { count }),
      );
    return joinDetails(
      t('timeMachine.inFuture', { offset }),
      isLoaded && t('timeMachine.futureCount', { count }),
    );
  }

  return (
    <MapSheet
      title={offsetHours === 0 ? t('timeMachine.title') : formatDateTime(timestamp)}
      subtitle={describePosition()}
      height={SHEET_HEIGHT}
      isFixed
      onClose={onClose}
    >
      <Card>
        <ActivityHistogram timestamp={timestamp} />
        {/* The slider library reads a value of 0 as unset, so the scale starts at 0. */}
        <Slider
          label={t('timeMachine.title')}
          value={offsetHours + maxOffsetHours}
          min={0}
          max={2 * maxOffsetHours}
          step={1}
          hasFill={false}
          onChange={(value) => setOffsetHours(value - maxOffsetHours)}
        />
        <Row justify="space-between">
          {[`−${range}`, t('timeMachine.now'), `+${range}`].map((label) => (
            <Text key={label} variant="caption" color="textSecondary">
              {label}
            </Text>
          ))}
        </Row>
      </Card>
      <Row>
        <Button
          variant="secondary"
          label={t('timeMachine.hourBack')}
          onPress={() => setOffsetHours(offsetHours - 1)}
        />
        <Button
          variant="secondary"
          label={t('timeMachine.backToNow')}
          isDisabled={offsetHours === 0}
          onPress={() => setOffsetHours(0)}
          style={styles.reset}
        />
        <Button
          variant="secondary"
          label={t('timeMachine.hourForward')}
          onPress={() => setOffsetHours(offsetHours + 1)}
        />
      </Row>
    </MapSheet>
  );
}

const styles = StyleSheet.create({ reset: { flex: 1, paddingHorizontal: 0 } });
