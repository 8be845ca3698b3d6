export { getCategoryAppearance } from '@marchante/domain';
