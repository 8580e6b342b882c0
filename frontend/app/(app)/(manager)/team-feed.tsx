export { TeamFeedScreen as default } from '../../../src/features/team/screens/TeamFeedScreen';
