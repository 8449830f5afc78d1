export { ReceiptMoneyScreen as default } from '../../../features/cash/entries/receipt-money-screen';
