import { create } from 'zustand';

/** Whether the last word from the network was that the server can be reached. */
export const useConnection = create(() => ({ isOnline: true }));

export function noteOnline(isOnline: boolean): void {
  if (useConnection.getState().isOnline !== isOnline) useConnection.setState({ isOnline });
}
