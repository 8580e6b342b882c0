import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SCREEN_LINKS } from '../../../components/screenLinks';
import { Tile, TileGrid } from '../../../components/Tile';
import { teamText } from '../../../locales/team';
import { formatPercent } from '../../../utils/percent';

interface TeamTilesProps {
  outOfStockCount: number;
  attendancePercent: number | null;
}

export function TeamTiles({
  outOfStockCount,
  attendancePercent,
}: TeamTilesProps): ReactElement {
  const text = teamText.home;
  const tiles = [
    {
      ...SCREEN_LINKS.teamFeed,
      caption:
        outOfStockCount === 0
          ? text.feedCaption
          : text.outOfStock(outOfStockCount),
    },
    {
      ...SCREEN_LINKS.teamAttendance,
      caption:
        attendancePercent === null
          ? text.attendanceFallbackCaption
          : text.attendanceCaption(formatPercent(attendancePercent)),
    },
    { ...SCREEN_LINKS.overview, caption: text.overviewCaption, isWide: true },
  ];

  return (
    <TileGrid>
      {tiles.map(({ href, ...tileProps }) => (
        <Tile key={href} {...tileProps} onPress={() => router.navigate(href)} />
      ))}
    </TileGrid>
  );
}
