export { ImportScreen as default } from '../../../features/tariffs/import/import-screen';
