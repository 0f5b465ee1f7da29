export { v4 as buildId } from 'uuid';
