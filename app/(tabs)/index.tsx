export { UnitsScreen as default } from '@/ui/units/UnitsScreen';
