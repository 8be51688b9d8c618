import { joinPhrases } from '@smart-community/core/phrase';
import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, faintShadow, space, type Tone } from '../constants/theme';
import { useLayout, usePalette, type Wording } from '../hooks/appearance';
import { Icon, IconBadge, type IconName } from './Icon';
import { Tag, type TagProps } from './Tag';
import { Tappable } from './Tappable';
import { Words } from './Words';

export interface RowProps {
  title: Wording;
  detail?: Wording | null | undefined;
  icon?: IconName;
  tone?: Tone;
  tag?: TagProps | null | false | undefined;
  onPress?: (() => unknown) | undefined;
  /** Makes the row a choice, ticked or not. */
  checked?: boolean;
  role?: 'radio' | 'checkbox';
  /** A control of its own at the end, such as an `IconButton`. */
  end?: ReactNode;
  isDestructive?: boolean;
  testID?: string;
}

const marks = {
  radio: ['radio-button-unchecked', 'radio-button-checked'],
  checkbox: ['check-box-outline-blank', 'check-box'],
} as const;

export function Row({
  title,
  detail,
  icon,
  tone,
  tag,
  onPress,
  checked,
  role = 'radio',
  end,
  isDestructive,
  testID,
}: RowProps): ReactElement {
  const { quiet, tones } = usePalette();
  const { isLargeText } = useLayout();
  const isChoice = checked !== undefined;
  const content = (
    <>
      {icon && !isLargeText && (
        <IconBadge name={icon} tone={isDestructive ? 'bad' : tone} shape="square" size={36} />
      )}
      <View style={styles.text}>
        <Words weight="medium" {...(isDestructive && { tone: 'bad' })}>
          {title}
        </Words>
        {detail ? (
          <Words size="small" tone="quiet">
            {detail}
          </Words>
        ) : null}
        {tag && isLargeText && <Tag {...tag} />}
      </View>
      {tag && !isLargeText && <Tag {...tag} />}
      {isChoice && <Icon name={marks[role][checked ? 1 : 0]} color={checked ? tones.brand.ink : quiet} />}
      {onPress && !isChoice && !end && !tag && <Icon name="chevron-right" color={quiet} size={20} />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Tappable
          label={joinPhrases([title, detail, tag && tag.label], ', ')}
          onPress={onPress}
          style={styles.main}
          testID={testID}
          {...(isChoice && { role, checked })}
        >
          {content}
        </Tappable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {end && <View style={styles.end}>{end}</View>}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: usePalette().line }} />;
}

/** Rows on one card, with lines between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement | null {
  const { card } = usePalette();
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <View style={[styles.group, { backgroundColor: card }]}>
      {rows.map((row, index) => (
        <Fragment key={(row as ReactElement).key ?? index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: corner.lg, boxShadow: faintShadow },
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
  },
  text: { flex: 1, alignItems: 'flex-start' },
  end: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
});
