import type { Simulator } from './simulator/Simulator';

declare global {
  interface Window {
    /** Set on the top-level page. The app's iframe reads it through `window.parent`. */
    simulator?: Simulator;
  }
}
