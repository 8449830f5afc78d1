export { NewPickupScreen as default } from '../../features/pickups/new-pickup-screen';
