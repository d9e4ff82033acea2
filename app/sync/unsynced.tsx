export { UnsyncedScreen as default } from '@/ui/sync/UnsyncedScreen';
