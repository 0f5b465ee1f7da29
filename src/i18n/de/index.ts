export { common } from './common';
export { dates } from './dates';
export { status } from './status';
