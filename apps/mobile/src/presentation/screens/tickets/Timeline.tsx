import { joinPhrases, phrase } from '@smart-community/core/phrase';
import type { Ticket } from '@smart-community/core/tickets/api';
import { ticketStatusNames } from '@smart-community/core/tickets/wording';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Panel, Section } from '../../components/Layout';
import { Words } from '../../components/Words';
import { corner, space } from '../../constants/theme';
import { useCommunityTime } from '../../hooks/account';
import { usePalette, useType } from '../../hooks/appearance';

const DOT = 12;

export function Timeline({ steps }: { steps: Ticket['timeline'] }): ReactElement {
  const { moment } = useCommunityTime();
  const { tones, edge, line } = usePalette();
  const marginTop = (useType('body').lineHeight - DOT) / 2;
  return (
    <Section title={phrase('Progress', '处理进度')}>
      <Panel gap="xs">
        {steps.map(({ status, name, at }, index) => {
          const isLatest = index === steps.length - 1;
          return (
            <View key={index} style={styles.step}>
              <View style={styles.track}>
                <View
                  style={[styles.dot, { marginTop, backgroundColor: isLatest ? tones.brand.ink : edge }]}
                />
                {!isLatest && <View style={[styles.line, { backgroundColor: line }]} />}
              </View>
              <View style={[styles.words, !isLatest && styles.spaced]}>
                <Words weight={isLatest ? 'medium' : 'regular'}>
                  {status === 'assigned' && name
                    ? phrase(`Assigned to ${name}`, `已派单给${name}`)
                    : ticketStatusNames[status]}
                </Words>
                <Words size="small" tone="quiet">
                  {joinPhrases([moment(at), status !== 'assigned' && name])}
                </Words>
              </View>
            </View>
          );
        })}
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: 12 },
  track: { alignItems: 'center', gap: space.sm },
  dot: { width: DOT, height: DOT, borderRadius: corner.round },
  line: { flex: 1, width: 2 },
  words: { flex: 1 },
  spaced: { paddingBottom: space.sm },
});
