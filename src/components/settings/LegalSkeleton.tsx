import type { ReactElement } from 'react';
import { RADII } from '../../constants/theme';
import { Card, Column } from '../common/Layout';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';

const LINE_WIDTHS = ['100%', '92%', '96%', '88%', '60%'] as const;

function SectionSkeleton(): ReactElement {
  return (
    <Card gap="md">
      <SkeletonBlock width="40%" height={16} />
      {LINE_WIDTHS.map((width) => (
        <SkeletonBlock key={width} width={width} height={12} />
      ))}
    </Card>
  );
}

export function LegalSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Column align="center" gap="md">
        <SkeletonBlock width={104} height={104} radius={RADII.round} />
        <SkeletonBlock width="90%" height={16} />
        <SkeletonBlock width="70%" height={16} />
        <SkeletonBlock width="40%" height={12} />
      </Column>
      <SectionSkeleton />
      <SectionSkeleton />
    </Skeleton>
  );
}
