import { formatCount } from './common';

export const photoText = {
  count: (count: number) => formatCount(count, 'photo', 'photos'),
  fieldLabel: (count: number, maxCount: number) =>
    maxCount === 1 ? 'Photo (optional)' : `Photos · ${count} of ${maxCount}`,
  position: (position: number, count: number) =>
    `Photo ${position} of ${count}`,
  open: (position: number) => `Open photo ${position}`,
  remove: (position: number) => `Remove photo ${position}`,
  take: 'Take photo',
  previous: 'Previous photo',
  next: 'Next photo',
  takeFailed:
    'Could not add the photo. Check the free space on this phone and try again.',
  loadFailed: 'This photo is not on your phone. Connect to see it.',
  cameraDeniedTitle: 'Camera is not allowed',
  cameraDeniedMessage: 'Allow it to add photos. You can save without them.',
} as const;
