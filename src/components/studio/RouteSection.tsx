import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { WorldEditor } from '../../hooks/studio/useWorldEditor';
import { useConfig } from '../../hooks/useConfig';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Card, Row } from '../common/Layout';
import { ListGroup } from '../common/ListGroup';
import { RouteMap } from '../worlds/RouteMap';
import { CheckpointRow } from './CheckpointRow';
import { EditorSection, FieldNote } from './EditorSection';

export function RouteSection({ editor }: { editor: WorldEditor }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { minCheckpointCount, maxCheckpointCount } = useConfig().world;
  const [isReordering, setIsReordering] = useState(false);
  const { id: worldId, checkpoints } = editor.draft;
  const addAction = {
    label: t('studio.route.add'),
    onPress: () => navigation.navigate('CheckpointLocation', { worldId }),
  };

  if (checkpoints.length === 0) {
    return (
      <EditorSection title={t('studio.route.title')}>
        <Card isFlush>
          <EmptyState
            isCompact
            icon="map-marker-path"
            title={t('studio.route.emptyTitle')}
            message={t('studio.route.emptyMessage', { minCheckpointCount, maxCheckpointCount })}
            action={addAction}
          />
        </Card>
      </EditorSection>
    );
  }
  const isFull = checkpoints.length >= maxCheckpointCount;
  const canReorder = checkpoints.length > 1;
  return (
    <EditorSection
      title={t('studio.route.title')}
      detail={t('worlds.checkpointCount', { count: checkpoints.length })}
    >
      <ListGroup>
        <RouteMap points={checkpoints} style={styles.map} />
        {checkpoints.map((checkpoint, index) => (
          <CheckpointRow
            key={checkpoint.id}
            editor={editor}
            checkpoint={checkpoint}
            index={index}
            isReordering={isReordering && canReorder}
            onPress={() =>
              navigation.navigate('CheckpointEditor', { worldId, checkpointId: checkpoint.id })
            }
          />
        ))}
      </ListGroup>
      <Row>
        <Button
          {...addAction}
          isCompact
          icon="plus"
          variant="secondary"
          isDisabled={isFull}
          style={styles.add}
        />
        {canReorder && (
          <Button
            isCompact
            icon={isReordering ? 'check' : 'swap-vertical'}
            variant="neutral"
            label={t(isReordering ? 'common.done' : 'studio.route.reorder')}
            onPress={() => setIsReordering(!isReordering)}
          />
        )}
      </Row>
      {isFull && <FieldNote hint={t('studio.route.full', { maxCheckpointCount })} />}
    </EditorSection>
  );
}

const styles = StyleSheet.create({ map: { height: 190 }, add: { flex: 1 } });
