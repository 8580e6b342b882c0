const PHOTO_WIDTH = 1600;
const PHOTO_HEIGHT = 1200;
const SHELF_COUNT = 3;
const PACK_WIDTH = 130;
const PACK_GAP = 28;

let photoCount = 0;

/** Draws a shop shelf, different on every call, and returns it as a JPEG data URI. */
export function drawShelfPhoto(): string {
  const canvas = document.createElement('canvas');
  canvas.width = PHOTO_WIDTH;
  canvas.height = PHOTO_HEIGHT;
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('The browser returned no 2d canvas context');
  }
  photoCount += 1;

  context.fillStyle = '#E9DFD2';
  context.fillRect(0, 0, PHOTO_WIDTH, PHOTO_HEIGHT);
  for (let shelfIndex = 1; shelfIndex <= SHELF_COUNT; shelfIndex += 1) {
    const shelfY = (shelfIndex * PHOTO_HEIGHT) / SHELF_COUNT - 50;
    context.fillStyle = '#8A6A4C';
    context.fillRect(0, shelfY, PHOTO_WIDTH, 36);
    for (
      let x = PACK_GAP;
      x < PHOTO_WIDTH - PACK_WIDTH;
      x += PACK_WIDTH + PACK_GAP
    ) {
      const brandIndex = Math.floor(x / 480) + shelfIndex * 3 + photoCount;
      const packHeight = 200 + (brandIndex % 3) * 45;
      context.fillStyle = `hsl(${brandIndex * 67} 55% 48%)`;
      context.fillRect(x, shelfY - packHeight, PACK_WIDTH, packHeight);
      context.fillStyle = '#FFF8EE';
      context.fillRect(x + 18, shelfY - 150, PACK_WIDTH - 36, 80);
    }
  }
  return canvas.toDataURL('image/jpeg', 0.7);
}
