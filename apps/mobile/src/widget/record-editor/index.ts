export { RecordEditor } from './ui/RecordEditor';
export { RecordForm } from './ui/RecordForm';
