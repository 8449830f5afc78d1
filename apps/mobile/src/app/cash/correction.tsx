export { CorrectionScreen as default } from '../../features/cash/entries/correction-screen';
