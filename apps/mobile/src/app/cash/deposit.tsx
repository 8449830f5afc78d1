export { DepositScreen as default } from '../../features/cash/entries/deposit-screen';
