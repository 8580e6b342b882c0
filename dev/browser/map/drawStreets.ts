import type { MapRegion } from '../../../frontend/src/device/map';
import type { MapSize } from '../../../frontend/src/domain/map/camera';
import type { Coordinates } from '../../../frontend/src/utils/geo';
import { projectPosition } from './projection';

// The streets are a function of the coordinates alone, so they stay in place while panning.
// They do not correspond to real streets.

const PALETTES = {
  light: {
    land: '#ECE9E0',
    park: '#D3E5C8',
    water: '#B9D7EA',
    street: '#FFFFFF',
  },
  dark: {
    land: '#23262B',
    park: '#22352A',
    water: '#1B3245',
    street: '#3A3F47',
  },
};

/** Grid spacings in degrees, from lanes to highways. */
const STREET_SPACINGS = [0.0004, 0.0016, 0.0064, 0.0256, 0.1024, 0.4096];
const PARK_SPACINGS = [0.0016, 0.0064];
const RIVER_SPACING = 0.045;
const RIVER_WIDTH_DEGREES = 0.0011;
const MIN_BLOCK_PIXELS = 17;
const SAMPLES_PER_EDGE = 8;
const SAMPLES_PER_RIVER = 80;

export interface MapCanvas {
  context: CanvasRenderingContext2D;
  region: MapRegion;
  size: MapSize;
}

interface Block extends Coordinates {
  /** Deterministic, in [0, 1). */
  noise: number;
}

/** Bends the square grid so that it resembles a town. */
function warpPosition({ lat, lng }: Coordinates): Coordinates {
  return {
    lat: lat + 0.0014 * Math.sin(lng * 110) + 0.0002 * Math.sin(lat * 900),
    lng: lng + 0.0016 * Math.sin(lat * 95) + 0.0003 * Math.sin(lng * 700),
  };
}

/** Returns the south-west corners of the grid blocks in view; none when they are too small to see. */
function listBlocks({ region, size }: MapCanvas, spacing: number): Block[] {
  if ((spacing / region.latDelta) * size.height < MIN_BLOCK_PIXELS) {
    return [];
  }
  const listIndexes = (center: number, delta: number): number[] => {
    const blockRadius = Math.ceil((delta / 2 + 0.002) / spacing) + 1;
    const firstIndex = Math.floor(center / spacing) - blockRadius;
    return Array.from(
      { length: 2 * blockRadius + 1 },
      (_, i) => firstIndex + i,
    );
  };
  return listIndexes(region.lat, region.latDelta).flatMap((row) =>
    listIndexes(region.lng, region.lngDelta).map((column) => ({
      lat: row * spacing,
      lng: column * spacing,
      noise: Math.abs(Math.sin(row * 12.9898 + column * 78.233) * 43758.5) % 1,
    })),
  );
}

function listEdgePositions(from: Coordinates, to: Coordinates): Coordinates[] {
  return Array.from({ length: SAMPLES_PER_EDGE + 1 }, (_, index) =>
    warpPosition({
      lat: from.lat + ((to.lat - from.lat) * index) / SAMPLES_PER_EDGE,
      lng: from.lng + ((to.lng - from.lng) * index) / SAMPLES_PER_EDGE,
    }),
  );
}

function tracePath(
  { context, region, size }: MapCanvas,
  positions: readonly Coordinates[],
): void {
  context.beginPath();
  for (const position of positions) {
    const { x, y } = projectPosition(position, region, size);
    context.lineTo(x, y);
  }
}

export function drawLine(
  canvas: MapCanvas,
  positions: readonly Coordinates[],
  color: string,
  width: number,
): void {
  tracePath(canvas, positions);
  canvas.context.strokeStyle = color;
  canvas.context.lineWidth = width;
  canvas.context.lineCap = 'round';
  canvas.context.lineJoin = 'round';
  canvas.context.stroke();
}

function drawParks(canvas: MapCanvas, spacing: number, color: string): void {
  canvas.context.fillStyle = color;
  for (const { lat, lng, noise } of listBlocks(canvas, spacing)) {
    if (noise > 0.48 && noise < 0.52) {
      const corners = [
        { lat, lng },
        { lat, lng: lng + spacing },
        { lat: lat + spacing, lng: lng + spacing },
        { lat: lat + spacing, lng },
      ];
      tracePath(canvas, corners.map(warpPosition));
      canvas.context.fill();
    }
  }
}

function drawRivers(canvas: MapCanvas, color: string): void {
  const { region, size } = canvas;
  const width = (RIVER_WIDTH_DEGREES / region.latDelta) * size.height;
  // Close up, a river would put real shops under water.
  if (width < 1 || width > 40) {
    return;
  }
  const firstIndex = Math.floor((region.lat - region.latDelta) / RIVER_SPACING);
  const lastIndex = Math.ceil((region.lat + region.latDelta) / RIVER_SPACING);
  for (let riverIndex = firstIndex; riverIndex <= lastIndex; riverIndex++) {
    const positions = Array.from({ length: SAMPLES_PER_RIVER + 1 }, (_, i) => {
      const lng = region.lng + (i / SAMPLES_PER_RIVER - 0.5) * region.lngDelta;
      const meander =
        0.007 * Math.sin(lng * 70 + riverIndex * 2) +
        0.0012 * Math.sin(lng * 330);
      return { lat: riverIndex * RIVER_SPACING + meander, lng };
    });
    drawLine(canvas, positions, color, width);
  }
}

function drawGrid(canvas: MapCanvas, spacing: number, color: string): void {
  const blockPixels = (spacing / canvas.region.latDelta) * canvas.size.height;
  if (blockPixels > 3 * canvas.size.height) {
    return;
  }
  const width = Math.min(0.13 * blockPixels ** 0.75, 11);
  for (const block of listBlocks(canvas, spacing)) {
    // Omitting some edges produces T-junctions and blocks of different sizes.
    if (block.noise > 0.2) {
      const east = { lat: block.lat, lng: block.lng + spacing };
      drawLine(canvas, listEdgePositions(block, east), color, width);
    }
    if (block.noise < 0.72) {
      const north = { lat: block.lat + spacing, lng: block.lng };
      drawLine(canvas, listEdgePositions(block, north), color, width);
    }
  }
}

export function drawStreets(canvas: MapCanvas, isDark: boolean): void {
  const palette = isDark ? PALETTES.dark : PALETTES.light;
  canvas.context.fillStyle = palette.land;
  canvas.context.fillRect(0, 0, canvas.size.width, canvas.size.height);
  for (const spacing of PARK_SPACINGS) {
    drawParks(canvas, spacing, palette.park);
  }
  drawRivers(canvas, palette.water);
  for (const spacing of STREET_SPACINGS) {
    drawGrid(canvas, spacing, palette.street);
  }
}
