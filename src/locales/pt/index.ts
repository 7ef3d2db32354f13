import { account } from './account';
import { capture } from './capture';
import { catalog } from './catalog';
import { common } from './common';
import { compare } from './compare';
import { errors } from './errors';
import { patients } from './patients';
import { privacy } from './privacy';
import { projection } from './projection';
import { sync } from './sync';
import { zones } from './zones';

export const pt = {
  account,
  capture,
  catalog,
  common,
  compare,
  errors,
  patients,
  privacy,
  projection,
  sync,
  zones,
};
