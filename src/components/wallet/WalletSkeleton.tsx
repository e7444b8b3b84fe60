import type { ReactElement } from 'react';
import { RADII, SIZES } from '../../constants/theme';
import { Card } from '../common/Layout';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';

/** The layout of one held reward. */
export function WalletSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Card align="center" gap="md" style={{ borderRadius: RADII.panel }}>
        <SkeletonBlock height={124} />
        <SkeletonBlock width="50%" height={12} />
        <SkeletonBlock width="70%" height={34} />
        <SkeletonBlock height={SIZES.button} />
      </Card>
    </Skeleton>
  );
}
