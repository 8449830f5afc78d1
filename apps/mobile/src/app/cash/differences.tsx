export { DifferencesScreen as default } from '../../features/cash/entries/differences-screen';
