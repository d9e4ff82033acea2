export { NameItemsScreen as default } from '@/ui/unsorted/NameItemsScreen';
