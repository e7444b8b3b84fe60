import type { ReactElement } from 'react';
import { RADII } from '../../constants/theme';
import { Card, Column, Row } from '../common/Layout';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';

function HeadingSkeleton(): ReactElement {
  return (
    <Column gap="md">
      <SkeletonBlock width="40%" height={12} />
      <SkeletonBlock width="75%" height={22} />
      <Row>
        <SkeletonBlock width={76} height={24} />
        <SkeletonBlock width={96} height={24} />
      </Row>
    </Column>
  );
}

interface RowsSkeletonProps {
  rowCount: number;
  leadingSize: number;
}

function RowsSkeleton({ rowCount, leadingSize }: RowsSkeletonProps): ReactElement {
  return (
    <Card gap="xl">
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md">
          <SkeletonBlock width={leadingSize} height={leadingSize} />
          <Column isFlexible gap="sm">
            <SkeletonBlock width="70%" height={14} />
            <SkeletonBlock width="40%" height={10} />
          </Column>
        </Row>
      ))}
    </Card>
  );
}

export function WorldListSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock width="25%" height={14} />
      <Card gap="lg" style={{ borderRadius: RADII.panel }}>
        <SkeletonBlock height={170} />
        <HeadingSkeleton />
      </Card>
      <RowsSkeleton rowCount={2} leadingSize={64} />
    </Skeleton>
  );
}

export function WorldDetailSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={200} />
      <HeadingSkeleton />
      <RowsSkeleton rowCount={4} leadingSize={30} />
    </Skeleton>
  );
}
