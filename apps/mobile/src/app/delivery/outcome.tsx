export { OutcomeScreen as default } from '../../features/delivery/outcome-screen';
