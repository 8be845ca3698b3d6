export { applyRejectedItem } from './applyRejectedItem';
export { processUpload } from './processUpload';
