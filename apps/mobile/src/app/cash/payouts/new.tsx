export { NewPayoutScreen as default } from '../../../features/cash/payout/new-payout-screen';
