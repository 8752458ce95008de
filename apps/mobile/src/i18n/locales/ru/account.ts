import type { Translation } from '../../translation';
import type { account as english } from '../en/account';

export const account: Translation<typeof english> = {};
