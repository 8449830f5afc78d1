export { LoadScreen as default } from '../../../features/manifests/load-screen';
