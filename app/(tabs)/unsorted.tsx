export { UnsortedScreen as default } from '@/ui/unsorted/UnsortedScreen';
