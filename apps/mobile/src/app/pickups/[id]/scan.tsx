export { PickupScanScreen as default } from '../../../features/pickups/pickup-scan-screen';
