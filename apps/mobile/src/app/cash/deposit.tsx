export { DepositScreen as default } from '../../features/cash/entries/entry-screens';
