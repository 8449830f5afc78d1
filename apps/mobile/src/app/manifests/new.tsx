export { NewManifestScreen as default } from '../../features/manifests/new-manifest-screen';
