import {
  importLimits,
  type ImportProgress,
  type ImportReport,
  type ImportRoute,
} from '@smart-community/core/imports/api';
import { phrase } from '@smart-community/core/phrase';
import { useEffect, useState } from 'react';
import { call } from '../../../data/api';
import { refreshReplies } from '../../../data/cache';
import { liveEvents } from '../../../data/live';
import { wordsFor } from '../../../domain/failure';
import { pickSpreadsheet, type PickedFile } from '../../../infrastructure/file-picker';
import type { Wording } from '../../hooks/appearance';

export type ImportState =
  | { step: 'choosing'; failure?: Wording }
  | { step: 'checking' | 'saving'; file: PickedFile }
  | { step: 'checked'; file: PickedFile; report: ImportReport; failure?: Wording }
  | { step: 'saved'; file: PickedFile; report: ImportReport };

interface Import {
  state: ImportState;
  progress: ImportProgress | null;
  choose(): Promise<void>;
  save(): Promise<void>;
}

const tooLarge = phrase('That file is larger than 10 MB. Split it', '文件超过 10 MB，请拆分后导入');

/** Choose a file, check it, then save it. A failed save keeps the file, and is safe to try again. */
export function useImport(route: ImportRoute): Import {
  const [state, setState] = useState<ImportState>({ step: 'choosing' });
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  useEffect(
    () => liveEvents.listen('import:progress', event => event.path === route.path && setProgress(event)),
    [route.path],
  );

  function send(file: PickedFile, step: 'checking' | 'saving'): Promise<ImportReport> {
    setProgress(null);
    setState({ step, file });
    return call(route, { upload: file.content, query: { dryRun: String(step === 'checking') } });
  }

  async function choose(): Promise<void> {
    try {
      const file = await pickSpreadsheet();
      if (!file) return;
      if (file.content.size > importLimits.bytes) return setState({ step: 'choosing', failure: tooLarge });
      setState({ step: 'checked', file, report: await send(file, 'checking') });
    } catch (error) {
      setState({ step: 'choosing', failure: wordsFor(error) });
    }
  }

  async function save(): Promise<void> {
    if (state.step !== 'checked') return;
    try {
      const report = await send(state.file, 'saving');
      setState({ step: report.errors.length > 0 ? 'checked' : 'saved', file: state.file, report });
      void refreshReplies();
    } catch (error) {
      setState({ ...state, failure: wordsFor(error) });
    }
  }

  return { state, progress, choose, save };
}
