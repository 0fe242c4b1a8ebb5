export { JobDetails } from './ui/JobDetails';
