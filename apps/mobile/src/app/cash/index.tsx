export { CashScreen as default } from '../../features/cash/cash-screen';
