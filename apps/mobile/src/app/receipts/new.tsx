export { NewReceiptScreen as default } from '../../features/receipts/form/new-receipt-screen';
