export { ArrivalScannerScreen as default } from '../../features/scanning/parcel-scanner-screens';
