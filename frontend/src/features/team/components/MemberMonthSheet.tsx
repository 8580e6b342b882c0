import { useState, type ReactElement } from 'react';
import { MonthGrid } from '../../../components/MonthGrid';
import type { DayAppearance } from '../../../components/MonthGridCell';
import { Sheet } from '../../../components/Sheet';
import { StaleBanner } from '../../../components/StaleBanner';
import { useToday } from '../../../domain/clock/useToday';
import { useCompany } from '../../../domain/session/useSession';
import { teamText } from '../../../locales/team';
import {
  listMonthDates,
  type BusinessDate,
  type Month,
} from '../../../utils/dates';
import { useTeamAttendance } from '../hooks/useTeam';
import { GRID_APPEARANCE, listGridDays } from '../lib/attendanceGrid';
import { AttendanceLegend } from './AttendanceLegend';

interface MemberMonthSheetProps {
  userId: string;
  name: string;
  initialMonth: Month;
  onSelectDate: (date: BusinessDate) => void;
  onClose: () => void;
}

/** One supervisor's attendance as a calendar, for choosing a day. */
export function MemberMonthSheet({
  userId,
  name,
  initialMonth,
  onSelectDate,
  onClose,
}: MemberMonthSheetProps): ReactElement {
  const today = useToday();
  const { weeklyOffDay } = useCompany();
  const [month, setMonth] = useState(initialMonth);
  const query = useTeamAttendance(month);
  const member = query.data?.find(({ id }) => id === userId);
  const days = member
    ? listGridDays(member, listMonthDates(month), { today, weeklyOffDay })
    : [];

  function getDayAppearance(date: BusinessDate): DayAppearance {
    const status = days.find((day) => day.date === date)?.status;
    if (!status) {
      return { caption: '' };
    }
    const { tone, label } = GRID_APPEARANCE[status];
    return {
      tone,
      caption: teamText.attendance.symbols[status],
      description: label,
    };
  }

  function selectDate(date: BusinessDate): void {
    onClose();
    onSelectDate(date);
  }

  return (
    <Sheet
      isOpen
      title={name}
      subtitle={teamText.attendance.chooseDay}
      onClose={onClose}
    >
      <StaleBanner query={query} />
      <MonthGrid
        month={month}
        onMonthChange={setMonth}
        getDayAppearance={getDayAppearance}
        onDayPress={selectDate}
      />
      <AttendanceLegend />
    </Sheet>
  );
}
