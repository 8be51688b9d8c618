import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconBadge } from '../../components/Icon';
import { Words } from '../../components/Words';
import { space } from '../../constants/theme';
import { useCommunityTime } from '../../hooks/account';
import { useLayout } from '../../hooks/appearance';

interface BylineProps {
  of: { authorName: string; createdAt: string };
  /** Controls at the end of the line. */
  children?: ReactNode;
}

export function Byline({ of: { authorName, createdAt }, children }: BylineProps): ReactElement {
  const { moment } = useCommunityTime();
  return (
    <View style={styles.line}>
      {!useLayout().isLargeText && <IconBadge name="person" size={36} />}
      <View style={styles.words}>
        <Words weight="medium">{authorName}</Words>
        <Words size="small" tone="quiet">
          {moment(createdAt)}
        </Words>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
