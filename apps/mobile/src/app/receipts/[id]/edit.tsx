export { EditReceiptScreen as default } from '../../../features/receipts/form/edit-receipt-screen';
