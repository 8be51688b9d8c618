import { helpOnDuty, type Listing } from '@smart-community/core/directory/answering';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { ActionButton, IconButton } from '../../components/Buttons';
import { useLayout, usePalette } from '../../hooks/appearance';
import { useGo } from '../../navigation/types';
import { callNumber } from './calls';
import { useEntries, useListings, useMyBuildings } from './listings';
import { callLabel, hoursNow } from './wording';

/** Fetches the directory at sign-in and keeps it fresh, so that it is there when the signal is not. */
export function KeepDirectory(): null {
  useEntries();
  return null;
}

function useHelp(): Listing | null {
  return helpOnDuty(useListings(useEntries().data), useMyBuildings());
}

/** Calls whoever is on duty. With nobody answering, it leads to the directory, which says when they will. */
export function GuardPill(): ReactElement | null {
  const help = useHelp();
  const go = useGo();
  const { isLargeText } = useLayout();
  const { ink } = usePalette().tones.brand;
  if (!help) return null;
  const label = help.entry.category === 'office' ? phrase('Office', '物业') : phrase('Guard', '门岗');
  const onPress = (): unknown => (help.isOpen ? callNumber(help.line) : go.navigate('Directory'));
  return isLargeText ? (
    <IconButton icon="call" color={ink} {...{ label, onPress }} />
  ) : (
    <ActionButton icon="call" variant="tonal" compact {...{ label, onPress }} />
  );
}

function CallButton({ before }: { before?(): void }): ReactElement | null {
  const help = useHelp();
  if (!help) return null;
  const state = help.isOpen ? phrase('open now', '正在值班') : hoursNow(help);
  return (
    <ActionButton
      icon="call"
      variant="outline"
      label={joinPhrases([callLabel(help.entry.label), state])}
      onPress={() => {
        before?.();
        return callNumber(help.line);
      }}
    />
  );
}

export function CallWhileWaiting(): ReactElement {
  return <CallButton />;
}

export function CallAfterFailure({ close }: { close(): void }): ReactElement {
  return <CallButton before={close} />;
}
