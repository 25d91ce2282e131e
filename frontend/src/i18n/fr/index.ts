import { attention } from './attention';
import { auth } from './auth';
import { common } from './common';
import { documents } from './documents';
import { expenses } from './expenses';
import { garage } from './garage';
import { maintenance } from './maintenance';
import { members } from './members';
import { photos } from './photos';
import { profile } from './profile';
import { record } from './record';
import { routes } from './routes';
import { social } from './social';
import { stats } from './stats';
import { subscription } from './subscription';
import { transfer } from './transfer';

export const fr = {
  attention,
  auth,
  common,
  documents,
  expenses,
  garage,
  maintenance,
  members,
  photos,
  profile,
  record,
  routes,
  social,
  stats,
  subscription,
  transfer,
};
