export { PickupListScreen as default } from '../../features/pickups/pickup-list-screen';
