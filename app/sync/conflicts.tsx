export { ConflictReviewScreen as default } from '@/ui/sync/ConflictReviewScreen';
