import { de } from './de';
import { en } from './en';
import { fr } from './fr';
import { ko } from './ko';
import { pt } from './pt';

export const capture = { de, en, fr, ko, pt };
