import { about } from './about';
import { backup } from './backup';
import { charts } from './charts';
import { colors } from './colors';
import { common } from './common';
import { counter } from './counter';
import { money } from './money';
import { photos } from './photos';
import { projects } from './projects';
import { recovery } from './recovery';
import { settings } from './settings';
import { stash } from './stash';
import { time } from './time';
import { tools } from './tools';
import { usage } from './usage';
import { validation } from './validation';

export const zhHant = {
  about,
  backup,
  charts,
  colors,
  common,
  counter,
  money,
  photos,
  projects,
  recovery,
  settings,
  stash,
  time,
  tools,
  usage,
  validation,
};
