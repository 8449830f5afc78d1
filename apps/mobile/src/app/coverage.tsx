export { CoverageScreen as default } from '../features/coverage/coverage-screen';
