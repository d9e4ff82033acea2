export { NewUnitScreen as default } from '@/ui/units/NewUnitScreen';
