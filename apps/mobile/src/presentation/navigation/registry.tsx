import { createContext, use, type ReactElement } from 'react';
import { CrashGuard } from '../components/CrashGuard';
import { Row } from '../components/Rows';
import { useMay } from '../hooks/account';
import { useDoorsDrawn } from '../stores/start';
import { useGo, type AppFeature, type Entry, type Filler, type Slots } from './types';

export const FeaturesContext = createContext<AppFeature[]>([]);

/** What all features offer of one kind that this person may use, in order. */
export function useOffered<Item extends Pick<Entry, 'access' | 'order'>>(
  pick: (feature: AppFeature) => Item[] | Item | undefined,
): Item[] {
  const may = useMay();
  return use(FeaturesContext)
    .flatMap(feature => pick(feature) ?? [])
    .filter(({ access }) => may(access))
    .sort((one, other) => one.order - other.order);
}

/** Draws what other features have put in a named place. */
export function Slot<Name extends keyof Slots>({
  name,
  props,
}: {
  name: Name;
  props: Slots[Name];
}): ReactElement[] {
  const features = use(FeaturesContext);
  const fillers = useOffered(({ slots }) => slots?.[name] as Filler<object> | undefined);
  const areDoorsDrawn = useDoorsDrawn();
  return fillers
    .filter(({ order }) => areDoorsDrawn || order === 0)
    .map(filler => (
      <CrashGuard key={features.findIndex(({ slots }) => (slots?.[name] as unknown) === filler)} isPart>
        <filler.Component {...props} />
      </CrashGuard>
    ));
}

export function EntryRow({ screen, label, icon, tone }: Entry): ReactElement {
  const go = useGo();
  return (
    <Row testID="entry" title={label} icon={icon} tone={tone} onPress={() => go.navigate(screen as never)} />
  );
}
