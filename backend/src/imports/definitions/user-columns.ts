import { UserRole } from '../../users/user.entity.js';
import { createChoiceType } from '../columns/choice-types.js';
import { defineNullable, defineRequired, type Row } from '../columns/column.js';
import { isActiveColumn } from '../columns/common-columns.js';
import { dateType } from '../columns/date-types.js';
import { emailType, shortTextType } from '../columns/text-types.js';

const roleType = createChoiceType<UserRole>([
  [UserRole.Supervisor, 'sales supervisor', 'field supervisor'],
  [UserRole.Manager, 'sales manager', 'area sales manager', 'asm'],
]);

export const userColumns = {
  email: defineRequired(emailType, 'meera@example.com', [
    'email id',
    'email address',
    'mail id',
    'user email',
    'official email',
  ]),
  name: defineRequired(shortTextType, 'Meera Krishnan', [
    'full name',
    'employee name',
    'emp name',
    'user name',
  ]),
  role: defineRequired(roleType, 'supervisor', ['user role', 'designation']),
  region: defineRequired(shortTextType, 'Chennai South', [
    'region name',
    'zone',
  ]),
  managerEmail: defineNullable(emailType, '', [
    'manager email id',
    'manager mail id',
    'reporting manager email',
    'reports to',
  ]),
  joinDate: defineNullable(dateType, '2026-06-01', [
    'joining date',
    'date of joining',
    'doj',
  ]),
  isActive: isActiveColumn,
};

export type UserRow = Row<typeof userColumns>;
