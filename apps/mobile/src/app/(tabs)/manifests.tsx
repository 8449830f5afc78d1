export { ManifestListScreen as default } from '../../features/manifests/manifest-list-screen';
