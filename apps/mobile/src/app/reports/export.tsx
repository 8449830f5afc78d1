export { ExportScreen as default } from '../../features/reports/export-screen';
