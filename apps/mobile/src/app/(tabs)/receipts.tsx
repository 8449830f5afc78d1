export { ReceiptListScreen as default } from '../../features/receipts/list/receipt-list-screen';
