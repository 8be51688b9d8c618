import { Children, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { COLUMN_WIDTH, corner, faintShadow, space } from '../constants/theme';
import { useLayout, usePalette, type Wording } from '../hooks/appearance';
import { ActionButton } from './Buttons';
import { Words } from './Words';

interface BoxProps {
  children?: ReactNode;
  gap?: keyof typeof space;
  style?: StyleProp<ViewStyle>;
}

export function Stack({ children, gap = 'sm', style }: BoxProps): ReactElement {
  return <View style={[{ gap: space[gap] }, style]}>{children}</View>;
}

/** Side by side, and on to the next line when there is no room. */
export function Cluster({ children, gap = 'sm', style }: BoxProps): ReactElement {
  return <View style={[styles.cluster, { gap: space[gap] }, style]}>{children}</View>;
}

export function Panel({ children, gap = 'md', style }: BoxProps): ReactElement {
  return (
    <View style={[styles.panel, { backgroundColor: usePalette().card, gap: space[gap] }, style]}>
      {children}
    </View>
  );
}

interface SectionProps {
  title: Wording;
  action?: { label: Wording; onPress(): unknown } | undefined;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Stack>
      <View style={styles.heading}>
        <Words role="heading" weight="medium">
          {title}
        </Words>
        {action && <ActionButton {...action} variant="quiet" compact style={styles.headingAction} />}
      </View>
      {children}
    </Stack>
  );
}

/** Equal columns, as many as fit. `cellWidth` is the narrowest that a cell may be with normal text. */
export function Grid({
  cellWidth,
  maxColumns = 6,
  children,
}: {
  cellWidth: number;
  maxColumns?: number;
  children: ReactNode;
}): ReactElement {
  const { textScale } = useLayout();
  // A first guess, so that the first frame already has the right columns.
  const guess = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * space.md;
  const [width, setWidth] = useState(guess);
  const fitting = Math.floor((width + space.sm) / (cellWidth * textScale + space.sm));
  const columns = Math.max(1, Math.min(maxColumns, fitting));
  return (
    <View
      style={styles.grid}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width - space.sm)}
    >
      {Children.toArray(children).map((child, index) => (
        <View
          key={(child as ReactElement).key ?? index}
          style={[styles.cell, { width: `${Math.floor(10000 / columns) / 100}%` }]}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cluster: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  panel: { padding: space.md, borderRadius: corner.lg, boxShadow: faintShadow },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', minHeight: 28 },
  headingAction: { marginVertical: -space.sm, marginRight: -space.sm, flexShrink: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
});
