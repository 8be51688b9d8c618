import type { ReactElement } from 'react';
import { useAction } from '../hooks/action';
import type { Wording } from '../hooks/appearance';
import { ActionButton } from './Buttons';

interface AskFirstButtonProps {
  label: Wording;
  question: Wording;
  /** What cannot be undone. */
  consequence?: Wording;
  act(): Promise<unknown>;
  onDone?(): void;
}

/** A red button that asks first. */
export function AskFirstButton({
  label,
  question,
  consequence,
  act,
  onDone,
}: AskFirstButtonProps): ReactElement {
  const { run, isBusy } = useAction(act, {
    ask: { title: question, message: consequence, action: label, isDestructive: true },
    onDone,
  });
  return <ActionButton variant="danger" label={label} busy={isBusy} onPress={run} />;
}
