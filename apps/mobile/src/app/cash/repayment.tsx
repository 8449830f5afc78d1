export { RepaymentScreen as default } from '../../features/cash/entries/repayment-screen';
