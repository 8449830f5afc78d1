export { TakeOutScannerScreen as default } from '../../features/scanning/parcel-scanner-screens';
