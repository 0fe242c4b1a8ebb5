export { callPhone, copyText } from './actions';
export { printHtml, printViewImage, shareFile, shareText, shareViewImage } from './share';
export { shareLink } from './shareLink';
