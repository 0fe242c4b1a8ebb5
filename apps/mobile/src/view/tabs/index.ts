export { TabsLayout } from './ui/TabsLayout';
