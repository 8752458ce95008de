import type { Translation } from '../../translation';
import type { passenger as english } from '../en/passenger';

export const passenger: Translation<typeof english> = {};
