import type { en } from './en';

export const ko: typeof en = {};
