export { TeamMemberScreen as default } from '../../../../src/features/team/screens/TeamMemberScreen';
