export { callPhone, copyText } from './actions';
export { printHtml, shareFile, shareText, shareViewImage } from './share';
