import type { ReactElement } from 'react';
import { SkeletonBody, SkeletonCard } from './Skeleton';

/** The first-load state of a screen of figure cards. */
export function SkeletonCards(): ReactElement {
  return (
    <SkeletonBody>
      <SkeletonCard />
      <SkeletonCard />
      <SkeletonCard />
      <SkeletonCard />
    </SkeletonBody>
  );
}
