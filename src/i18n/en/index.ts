export { auth } from './auth';
export { common } from './common';
export { dates } from './dates';
export { map } from './map';
export { status } from './status';
