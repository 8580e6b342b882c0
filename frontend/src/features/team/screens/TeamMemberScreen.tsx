import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useToday } from '../../../domain/clock/useToday';
import { TargetFilterBar } from '../../../domain/targets/components/TargetFilterBar';
import { useTargetFilter } from '../../../domain/targets/useTargetFilter';
import { teamText } from '../../../locales/team';
import { getMonth } from '../../../utils/dates';
import { DayStepper } from '../components/DayStepper';
import { MemberDayTab } from '../components/MemberDayTab';
import { MemberMonthSheet } from '../components/MemberMonthSheet';
import { MemberTargetsTab } from '../components/MemberTargetsTab';
import { useDateParam } from '../hooks/useDateParam';
import { useTeam } from '../hooks/useTeam';

const text = teamText.member;

const TAB_OPTIONS = [
  { value: 'day', label: text.dayTab },
  { value: 'targets', label: text.targetsTab },
] as const;

export function TeamMemberScreen(): ReactElement {
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const today = useToday();
  const initialDate = useDateParam() ?? today;
  // Today's team is cached for offline use, but a deactivated supervisor is listed only on earlier dates.
  const { data: currentMembers = [] } = useTeam(today);
  const { data: initialMembers = [] } = useTeam(initialDate);
  const name =
    [...currentMembers, ...initialMembers].find(({ id }) => id === userId)
      ?.name ?? text.title;
  const [tab, setTab] = useState<'day' | 'targets'>('day');
  const [date, setDate] = useState(initialDate);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const targetFilter = useTargetFilter();

  return (
    <Screen
      title={name}
      toolbar={
        <>
          <SegmentedControl
            label={text.tabsLabel}
            options={TAB_OPTIONS}
            value={tab}
            onChange={setTab}
          />
          {tab === 'day' ? (
            <DayStepper
              date={date}
              onChange={setDate}
              onCalendarPress={() => setIsCalendarOpen(true)}
            />
          ) : (
            <TargetFilterBar filter={targetFilter} />
          )}
        </>
      }
    >
      {tab === 'day' ? (
        <MemberDayTab userId={userId} date={date} />
      ) : (
        <MemberTargetsTab userId={userId} filter={targetFilter} />
      )}
      {isCalendarOpen && (
        <MemberMonthSheet
          userId={userId}
          name={name}
          initialMonth={getMonth(date)}
          onSelectDate={setDate}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </Screen>
  );
}
