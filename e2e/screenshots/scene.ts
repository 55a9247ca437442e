import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { SampleProject } from '../../dev/sampleProject';

export interface SceneContext extends SampleProject {
  page: Page;
  /** Translates into the language of this run. */
  t: TFunction;
  openRoute(href: string): Promise<void>;
  /** Clicks the visible control with that accessible name. */
  pressControl(name: string | RegExp, role?: Parameters<Page['getByRole']>[0]): Promise<void>;
  /** Saves a screenshot as `<scene name>-<stateName>.png`, once `expectedText` is visible. */
  captureState(stateName: string, expectedText?: string): Promise<void>;
}

/** Starts on the Projects screen of a fresh app with the sample project, and captures a series of states. */
export interface Scene {
  name: string;
  run(context: SceneContext): Promise<void>;
}
