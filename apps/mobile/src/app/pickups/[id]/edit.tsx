export { EditPickupScreen as default } from '../../../features/pickups/edit-pickup-screen';
