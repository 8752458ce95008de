import type { Translation } from '../../translation';
import type { auth as english } from '../en/auth';

export const auth: Translation<typeof english> = {};
