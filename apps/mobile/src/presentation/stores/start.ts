import { create } from 'zustand';

/** After a cold start, all else waits until the doors are drawn, or it is clear that there are none to draw. */
export const useDoorsDrawn = create<boolean>(() => false);

export function noteDoorsDrawn(): void {
  // Once this frame is on screen.
  requestAnimationFrame(() => setTimeout(() => useDoorsDrawn.setState(true, true), 0));
}
