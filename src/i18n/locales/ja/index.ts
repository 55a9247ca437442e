import type { en } from '../en';
import { ble } from './ble';
import { calibrate } from './calibrate';
import { common } from './common';
import { errors } from './errors';
import { exporting } from './exporting';
import { info } from './info';
import { liveActivity } from './liveActivity';
import { ltc } from './ltc';
import { markers } from './markers';
import { photo } from './photo';
import { pro } from './pro';
import { projects } from './projects';
import { session } from './session';
import { settings } from './settings';
import { watch } from './watch';

export const ja: typeof en = {
  ble,
  calibrate,
  common,
  errors,
  exporting,
  info,
  liveActivity,
  ltc,
  markers,
  photo,
  pro,
  projects,
  session,
  settings,
  watch,
};
