import { colors } from './colors';
import { common } from './common';
import { counter } from './counter';
import { money } from './money';
import { projects } from './projects';
import { settings } from './settings';
import { stash } from './stash';
import { time } from './time';
import { usage } from './usage';
import { validation } from './validation';

export const zhHans = {
  colors,
  common,
  counter,
  money,
  projects,
  settings,
  stash,
  time,
  usage,
  validation,
};
