export { NOTICE_APPEARANCE } from './model/appearance';
