export { HandoverScreen as default } from '../../../features/cash/handover/handover-screen';
