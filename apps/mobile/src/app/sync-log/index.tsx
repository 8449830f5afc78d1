export { SyncLogScreen as default } from '../../features/sync/sync-log-screen';
