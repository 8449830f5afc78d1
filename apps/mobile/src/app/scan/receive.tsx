export { ReceiveScannerScreen as default } from '../../features/scanning/parcel-scanner-screens';
