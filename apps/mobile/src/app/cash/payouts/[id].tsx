export { PayoutScreen as default } from '../../../features/cash/payout/payout-screen';
