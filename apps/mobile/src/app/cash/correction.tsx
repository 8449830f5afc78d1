export { CorrectionScreen as default } from '../../features/cash/entries/entry-screens';
