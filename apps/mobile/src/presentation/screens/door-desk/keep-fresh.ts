import { useFocusEffect } from '@react-navigation/native';
import type { Route } from '@smart-community/core/api/route';
import { SECOND } from '@smart-community/core/time';
import { useCallback } from 'react';
import { refreshReplies } from '../../../data/cache';

const INTERVAL = 20 * SECOND;

/** The server announces openings and alarms. Refusals, a lapsed gateway and a new day are found by asking. */
export function useKeptFresh({ path }: Route): void {
  useFocusEffect(
    useCallback(() => {
      const timer = setInterval(() => void refreshReplies([path]), INTERVAL);
      return () => clearInterval(timer);
    }, [path]),
  );
}
