import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useRuntime } from '../../contexts/RuntimeContext';
import { usePinCache } from '../../hooks/pins/usePinCache';
import { setFloodDepth, type FloodDepth } from '../../services/api/generated';
import { Button } from '../common/Button';
import { Card, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { FloodDepthPicker } from './FloodDepthPicker';

interface FloodDepthQuestionProps {
  pinId: string;
  onDone: () => void;
}

/** Follows a confirmation of a flood, so that the depth is one more tap and never a required one. */
export function FloodDepthQuestion({ pinId, onDone }: FloodDepthQuestionProps): ReactElement {
  const { t } = useTranslation();
  const { client } = useRuntime();
  const { storePin } = usePinCache();
  const answer = useMutation({
    mutationFn: (floodDepth: FloodDepth) =>
      setFloodDepth({ client, path: { id: pinId }, body: { floodDepth } }),
    onSuccess({ data: pin }) {
      storePin(pin);
      onDone();
    },
  });

  return (
    <Card isFlush style={styles.card}>
      <Row justify="space-between" style={styles.heading}>
        <Text role="heading" variant="headline">
          {t('hazards.depthQuestion')}
        </Text>
        <Button label={t('hazards.depthUnknown')} variant="plain" isCompact onPress={onDone} />
      </Row>
      <FloodDepthPicker
        value={answer.isPending ? answer.variables : null}
        onChange={answer.mutate}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.md },
  heading: { paddingLeft: SPACING.md },
});
