import sharp from 'sharp';
import type { Random } from '../random';

const WIDTH = 960;
const HEIGHT = 720;
const PACK_COLORS = [
  '#1d5fa8',
  '#e0a526',
  '#2f8a57',
  '#c8412f',
  '#7a4ba0',
  '#e2742b',
  '#17838c',
];

type DrawPack = (x: number, shelfY: number, color: string) => string;

const drawBottle: DrawPack = (x, shelfY, color) => `
  <rect x="${x + 19}" y="${shelfY - 158}" width="24" height="30" rx="4" fill="#f4efe6"/>
  <rect x="${x + 4}" y="${shelfY - 134}" width="54" height="134" rx="16" fill="${color}"/>
  <rect x="${x + 4}" y="${shelfY - 92}" width="54" height="50" fill="#fffaf0"/>
  <circle cx="${x + 31}" cy="${shelfY - 67}" r="13" fill="${color}"/>`;

const drawCarton: DrawPack = (x, shelfY, color) => `
  <rect x="${x}" y="${shelfY - 124}" width="64" height="124" rx="3" fill="${color}"/>
  <ellipse cx="${x + 32}" cy="${shelfY - 80}" rx="23" ry="17" fill="#fffaf0"/>
  <rect x="${x + 10}" y="${shelfY - 40}" width="44" height="8" fill="#fffaf0" opacity="0.7"/>`;

/** Three products with four facings each; `fillRatio` is the share of facings in stock. */
function drawShelf(shelfY: number, fillRatio: number, random: Random): string {
  const products = [36, 342, 648].map((left) => {
    const drawPack = random.pickItem([drawBottle, drawCarton]);
    const color = random.pickItem(PACK_COLORS);
    const packs = [0, 70, 140, 210]
      .filter(() => random.nextBoolean(fillRatio))
      .map((offset) => drawPack(left + offset, shelfY, color));
    return `${packs.join('')}<rect x="${left + 108}" y="${shelfY + 5}" width="60" height="18" fill="#ffe27a"/>`;
  });
  return `
    <rect y="${shelfY + 28}" width="${WIDTH}" height="22" opacity="0.12"/>
    <rect y="${shelfY}" width="${WIDTH}" height="28" fill="#8a6544"/>
    ${products.join('')}`;
}

function drawShelves(fillRatio: number, random: Random): string {
  const shelves = [200, 435, 670].map((shelfY) =>
    drawShelf(shelfY, fillRatio, random),
  );
  return `<rect width="${WIDTH}" height="${HEIGHT}" fill="#d9cbb6"/>${shelves.join('')}`;
}

async function encodeJpeg(shapes: string): Promise<Blob> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${shapes}</svg>`;
  const jpeg = await sharp(Buffer.from(svg)).jpeg().toBuffer();
  return new Blob([new Uint8Array(jpeg)], { type: 'image/jpeg' });
}

export function drawShelfPhoto(
  fillRatio: number,
  random: Random,
): Promise<Blob> {
  return encodeJpeg(drawShelves(fillRatio, random));
}

export function drawStorefrontPhoto(random: Random): Promise<Blob> {
  const color = random.pickItem(PACK_COLORS);
  const awning = Array.from(
    { length: 10 },
    (_, index) =>
      `<path d="M${80 + index * 80} 130h80v70a40 40 0 0 1 -80 0z" fill="${index % 2 === 0 ? color : '#fffaf0'}"/>`,
  );
  return encodeJpeg(`
    <rect width="${WIDTH}" height="${HEIGHT}" fill="#ecd9ae"/>
    <rect x="120" y="150" width="720" height="510" fill="#4a382b"/>
    <g transform="translate(192 200) scale(0.6)">${drawShelves(0.95, random)}</g>
    <rect x="120" y="540" width="460" height="120" fill="#a8794e"/>
    <rect x="80" y="40" width="800" height="90" fill="${color}"/>
    <rect x="280" y="70" width="400" height="26" rx="13" fill="#fffaf0"/>
    ${awning.join('')}
    <rect y="660" width="${WIDTH}" height="60" fill="#9b958c"/>`);
}
