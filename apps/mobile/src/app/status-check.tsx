export { StatusCheckScreen as default } from '../features/status-check/status-check-screen';
