export { PrinterScreen as default } from '../features/printing/printer-screen';
