export { PayoutListScreen as default } from '../../../features/cash/payout/payout-list-screen';
