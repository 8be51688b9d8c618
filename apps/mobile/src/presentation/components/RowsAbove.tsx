import type { ReactElement, ReactNode } from 'react';
import { space } from '../constants/theme';
import type { Wording } from '../hooks/appearance';
import { Section, Stack } from './Layout';
import { RowGroup } from './Rows';

interface RowsAboveProps {
  title: Wording;
  /** The heading of the page's main list, which follows. */
  listTitle: Wording;
  /** Goes under the rows. */
  note?: ReactNode;
  children: ReactNode;
}

/** A few rows at the top of a `ListPage`, such as what one holds now. */
export function RowsAbove({ title, listTitle, note, children }: RowsAboveProps): ReactElement {
  return (
    <Stack gap="md" style={{ marginBottom: -space.sm }}>
      <Section title={title}>
        <RowGroup>{children}</RowGroup>
        {note}
      </Section>
      <Section title={listTitle}>{null}</Section>
    </Stack>
  );
}
