export { ImportLayout as default } from '../../../features/tariffs/import/import-layout';
