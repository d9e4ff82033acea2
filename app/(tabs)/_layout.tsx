export { TabNavigator as default } from '@/ui/navigation/TabNavigator';
