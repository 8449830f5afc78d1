export { ManifestScreen as default } from '../../../features/manifests/manifest-screen';
