import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SCREEN_LINKS } from '../../../components/screenLinks';
import { Tile, TileGrid } from '../../../components/Tile';
import { useToday } from '../../../domain/clock/useToday';
import { homeText } from '../../../locales/home';
import { teamText } from '../../../locales/team';
import { formatDate } from '../../../utils/dateFormat';
import { formatPercent } from '../../../utils/percent';

interface TeamTilesProps {
  outOfStockCount: number;
  attendancePercent: number | null;
}

export function TeamTiles({
  outOfStockCount,
  attendancePercent,
}: TeamTilesProps): ReactElement {
  const today = useToday();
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
      title: text.attendance,
      caption:
        attendancePercent === null
          ? text.attendanceFallbackCaption
          : text.attendanceCaption(
              formatPercent(attendancePercent),
              formatDate(today, 'month'),
            ),
    },
    {
      ...SCREEN_LINKS.overview,
      caption: homeText.tiles.overview,
      isWide: true,
    },
  ];

  return (
    <TileGrid>
      {tiles.map(({ href, ...tileProps }) => (
        <Tile key={href} {...tileProps} onPress={() => router.navigate(href)} />
      ))}
    </TileGrid>
  );
}
