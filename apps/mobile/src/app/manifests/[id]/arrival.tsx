export { ArrivalScreen as default } from '../../../features/manifests/arrival-screen';
