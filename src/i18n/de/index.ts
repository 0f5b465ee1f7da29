export { auth } from './auth';
export { board } from './board';
export { common } from './common';
export { dates } from './dates';
export { map } from './map';
export { news } from './news';
export { post } from './post';
export { status } from './status';
