import { scenes as bleScenes } from './ble';
import { scenes as exportScenes } from './export';
import { scenes as failureScenes } from './failures';
import { scenes as longTextScenes } from './longText';
import { scenes as ltcScenes } from './ltc';
import { scenes as photoScenes } from './photo';
import { scenes as proScenes } from './pro';
import { scenes as projectScenes } from './projects';
import { scenes as sessionScenes } from './session';
import { scenes as settingsScenes } from './settings';
import { scenes as watchScenes } from './watch';

export const SCENES = [
  ...projectScenes,
  ...sessionScenes,
  ...photoScenes,
  ...ltcScenes,
  ...bleScenes,
  ...exportScenes,
  ...proScenes,
  ...settingsScenes,
  ...watchScenes,
  ...longTextScenes,
  ...failureScenes,
];
