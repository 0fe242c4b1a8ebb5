export { TabsLayout as default } from '~/view/tabs';
