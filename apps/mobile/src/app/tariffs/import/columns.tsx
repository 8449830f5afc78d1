export { ColumnsScreen as default } from '../../../features/tariffs/import/columns-screen';
