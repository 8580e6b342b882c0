export { CalendarScreen as default } from '../../../src/features/calendar/screens/CalendarScreen';
