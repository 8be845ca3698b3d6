export { processUpload } from './processUpload';
