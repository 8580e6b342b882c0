import { buildAttendance } from '../../../../../dev/fakes/api/builders';
import { buildTeamMember } from '../../../../../dev/fakes/api/figureBuilders';
import type { TeamMemberDto } from '../../../services/api/generatedApi';
import { sortByAttention, toMemberDay } from './teamDay';

const THURSDAY = '2027-01-21';
const SUNDAY = '2027-01-24';
const present = buildAttendance({ date: THURSDAY, status: 'present' });
const leave = buildAttendance({ date: THURSDAY, status: 'leave' });

function listNamesByAttention(members: TeamMemberDto[]) {
  return sortByAttention(
    members.map((member) => toMemberDay(member, THURSDAY, 'sunday')),
  ).map(({ name }) => name);
}

describe('sortByAttention', () => {
  it('puts unmarked members first and members on leave last, whatever their targets', () => {
    const names = listNamesByAttention([
      buildTeamMember('Divya', { attendance: leave, achievedValue: 100 }),
      buildTeamMember('Joseph', { attendance: present, achievedValue: 500 }),
      buildTeamMember('Ravi', { attendance: null, achievedValue: 900 }),
    ]);

    expect(names).toEqual(['Ravi', 'Joseph', 'Divya']);
  });

  it('sorts present members by lowest target percentage, with zero targets last', () => {
    const names = listNamesByAttention([
      buildTeamMember('Anand', { attendance: present, targetValue: 0 }),
      buildTeamMember('Farah', { attendance: present, achievedValue: 812 }),
      buildTeamMember('Joseph', { attendance: present, achievedValue: 580 }),
    ]);

    expect(names).toEqual(['Joseph', 'Farah', 'Anand']);
  });
});

describe('toMemberDay', () => {
  it.each([
    { name: 'working day', date: THURSDAY, expected: null },
    { name: 'weekly off day', date: SUNDAY, expected: 'weekoff' },
  ])('gives an unmarked $name the status $expected', ({ date, expected }) => {
    expect(toMemberDay(buildTeamMember('Ravi'), date, 'sunday').dayStatus).toBe(
      expected,
    );
  });
});
