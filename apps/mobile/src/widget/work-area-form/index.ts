export { WorkAreaForm } from './ui/WorkAreaForm';
