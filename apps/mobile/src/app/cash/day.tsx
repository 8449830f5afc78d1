export { DayScreen as default } from '../../features/cash/closing/day-screen';
