export { PickupScreen as default } from '../../../features/pickups/pickup-screen';
