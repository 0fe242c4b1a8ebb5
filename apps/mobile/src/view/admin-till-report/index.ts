export { TillReportPage } from './ui/TillReportPage';
