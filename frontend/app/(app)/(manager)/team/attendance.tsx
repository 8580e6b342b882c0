export { TeamAttendanceScreen as default } from '../../../../src/features/team/screens/TeamAttendanceScreen';
