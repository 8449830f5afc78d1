export { DayDetailScreen as default } from '../../features/cash/closing/day-detail-screen';
