export { ChangePinPage } from './ui/ChangePinPage';
