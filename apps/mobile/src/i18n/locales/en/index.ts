export { account } from './account';
export { auth } from './auth';
export { common } from './common';
export { driver } from './driver';
export { errors } from './errors';
export { passenger } from './passenger';
