import {
  buildAttendance,
  buildInsight,
} from '../../../../../dev/fakes/api/builders';
import { buildFeedItem } from '../../../../../dev/fakes/api/figureBuilders';
import { buildFeedRows } from './feedRows';

function buildAttendanceItem(receivedAt: string) {
  return buildFeedItem('Meera', buildAttendance({ receivedAt }));
}

describe('buildFeedRows', () => {
  it('lists a late record under the day it arrived', () => {
    const lateInsight = buildInsight({
      createdAt: '2027-01-11T10:00:00',
      receivedAt: '2027-01-21T10:00:00',
    });

    expect(buildFeedRows([buildFeedItem('Meera', lateInsight)])).toMatchObject([
      { kind: 'day', receivedDate: '2027-01-21' },
      { kind: 'insight' },
    ]);
  });

  it('ends a run of attendance rows at an insight', () => {
    const rows = buildFeedRows([
      buildAttendanceItem('2027-01-21T11:00:00'),
      buildFeedItem(
        'Meera',
        buildInsight({ receivedAt: '2027-01-21T10:00:00' }),
      ),
      buildAttendanceItem('2027-01-21T09:30:00'),
      buildAttendanceItem('2027-01-21T09:00:00'),
    ]);

    expect(rows).toMatchObject([
      { kind: 'day' },
      { isFirst: true, isLast: true },
      { kind: 'insight' },
      { isFirst: true, isLast: false },
      { isFirst: false, isLast: true },
    ]);
  });

  it('ends a run of attendance rows at a new day', () => {
    const rows = buildFeedRows([
      buildAttendanceItem('2027-01-21T09:00:00'),
      buildAttendanceItem('2027-01-20T09:00:00'),
    ]);

    expect(rows).toMatchObject([
      { kind: 'day', receivedDate: '2027-01-21' },
      { isFirst: true, isLast: true },
      { kind: 'day', receivedDate: '2027-01-20' },
      { isFirst: true, isLast: true },
    ]);
  });
});
