export { CorrectReceiptScreen as default } from '../../../features/sync/correct-receipt-screen';
