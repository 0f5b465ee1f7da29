export { auth } from './auth';
export { common } from './common';
export { dates } from './dates';
export { map } from './map';
export { news } from './news';
export { status } from './status';
