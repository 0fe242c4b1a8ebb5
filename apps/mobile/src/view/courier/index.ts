export { CourierPage } from './ui/CourierPage';
export { JobPage } from './ui/JobPage';
export { WorkAreaPage } from './ui/WorkAreaPage';
