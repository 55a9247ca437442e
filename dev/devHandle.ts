import type { Href } from 'expo-router';

import type { Services } from '../src/services';
import type { FakeAdapters } from './fakeAdapters';
import type { SampleProject } from './sampleProject';

/** Lets the browser console, Playwright and the benchmarks set up a state. */
export interface DevHandle {
  fakes: FakeAdapters;
  services: Services;
  /** Changes the route without a reload, so that the fakes keep their state. */
  openRoute(href: Href): void;
  loadSampleProject(): Promise<SampleProject>;
  setPanelBarVisible(isVisible: boolean): void;
}

declare global {
  var circletake: DevHandle;
}
