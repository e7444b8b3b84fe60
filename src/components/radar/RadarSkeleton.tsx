import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADII } from '../../constants/theme';
import { Card, Row } from '../common/Layout';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';

function TileSkeleton(): ReactElement {
  return (
    <Card gap="sm" style={styles.tile}>
      <SkeletonBlock width="45%" height={28} radius={RADII.small} />
      <SkeletonBlock width="80%" height={12} />
    </Card>
  );
}

export function RadarSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Row>
        <TileSkeleton />
        <TileSkeleton />
      </Row>
      <Card gap="lg">
        <SkeletonBlock height={14} />
        <SkeletonBlock width="80%" height={14} />
        <SkeletonBlock width="60%" height={14} />
      </Card>
      <Card>
        <SkeletonBlock height={28} />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1 } });
