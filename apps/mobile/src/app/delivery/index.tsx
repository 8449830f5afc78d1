export { ToDeliverScreen as default } from '../../features/delivery/to-deliver-screen';
