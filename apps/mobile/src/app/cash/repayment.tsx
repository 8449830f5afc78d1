export { RepaymentScreen as default } from '../../features/cash/entries/entry-screens';
