export { ReceiptDetailScreen as default } from '../../../features/receipts/detail/receipt-detail-screen';
