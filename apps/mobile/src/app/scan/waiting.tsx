export { WaitingScansScreen as default } from '../../features/scanning/waiting-scans-screen';
