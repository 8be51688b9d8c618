import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Position } from '../../../domain/nearby';
import { findPosition } from '../../../infrastructure/position';

/** Null until known. Asks once, and looks again on each return to the app, as from Settings. */
export function usePosition(): Position | null {
  const [position, setPosition] = useState<Position | null>(null);
  useEffect(() => {
    let latest = 0;
    function look(mayAsk: boolean): void {
      const turn = (latest += 1);
      void findPosition({ mayAsk }).then(found => turn === latest && setPosition(found));
    }
    look(true);
    // Android's own question also leaves and returns to the app, so asking here would never end.
    const returns = AppState.addEventListener('change', state => state === 'active' && look(false));
    return () => returns.remove();
  }, []);
  return position;
}
