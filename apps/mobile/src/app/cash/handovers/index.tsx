export { HandoverListScreen as default } from '../../../features/cash/handover/handover-list-screen';
