export { AttentionScreen as default } from '../features/exceptions/attention-screen';
