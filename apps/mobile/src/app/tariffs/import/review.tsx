export { ReviewScreen as default } from '../../../features/tariffs/import/review-screen';
