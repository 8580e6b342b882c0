/** A signpost on an open book. The sign-in screen and the app icons draw these paths, filled and stroked. */
export const logo = {
  viewBoxSize: 100,
  strokeWidth: 4,
  paths: [
    'M48 6h4v62h-4z',
    'M30 15h42l9 8-9 8H30z',
    'M70 40H28l-9 8 9 8h42z',
    'M46 80C37 73 26 71 14 73v11c12-2 23 0 32 7z',
    'M54 80c9-7 20-9 32-7v11c-12-2-23 0-32 7z',
  ],
} as const;
