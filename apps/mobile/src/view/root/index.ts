export { RootLayout } from './ui/RootLayout';
