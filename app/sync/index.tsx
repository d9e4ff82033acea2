export { SyncStatusScreen as default } from '@/ui/sync/SyncStatusScreen';
