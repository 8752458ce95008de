import type { Translation } from '../../translation';
import type { driver as english } from '../en/driver';

export const driver: Translation<typeof english> = {};
