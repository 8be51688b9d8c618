import { inboxApi } from '@smart-community/core/inbox/api';
import { roleName } from '@smart-community/core/people/memberships';
import { unitLabel } from '@smart-community/core/people/units';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { MINUTE } from '@smart-community/core/time';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { greetingAt } from '@smart-community/core/moments';
import { IconButton } from '../../components/Buttons';
import { Icon } from '../../components/Icon';
import { column } from '../../components/Page';
import { Tappable } from '../../components/Tappable';
import { Words } from '../../components/Words';
import { space } from '../../constants/theme';
import { useAccount, useCommunityTime } from '../../hooks/account';
import { useLayout, usePalette } from '../../hooks/appearance';
import { useReply } from '../../hooks/replies';
import { useNow } from '../../hooks/timing';
import { Slot } from '../../navigation/registry';
import { useGo } from '../../navigation/types';
import { CommunitySwitcher } from './CommunitySwitcher';

export function HomeHeader(): ReactElement {
  const go = useGo();
  const { user, community, homes, memberships } = useAccount();
  const { isLargeText } = useLayout();
  const brand = usePalette().tones.brand.ink;
  const greeting = greetingAt(useNow(MINUTE), useCommunityTime().timeZone);
  const unread = useReply(inboxApi.unread).data?.count ?? 0;
  const [isSwitching, setSwitching] = useState(false);
  const main = homes[0] ?? memberships[0];
  const where = joinPhrases([community?.name, main && (main.unit ? unitLabel(main.unit) : roleName(main))]);
  return (
    <View style={[column, styles.header]}>
      <View style={styles.top}>
        <View style={styles.name}>
          {!isLargeText && (
            <Words size="small" tone="quiet">
              {greeting}
            </Words>
          )}
          <Words role="heading" size={isLargeText ? 'lead' : 'headline'} weight="bold" lines={1}>
            {user.name}
          </Words>
        </View>
        <Slot name="homeHeader" props={{}} />
        <IconButton
          icon="notifications"
          label={
            unread > 0
              ? phrase(`Messages, ${unread} unread`, `消息，${unread} 条未读`)
              : phrase('Messages', '消息')
          }
          marked={unread > 0}
          onPress={() => go.navigate('Inbox')}
        />
      </View>
      <Tappable
        label={joinPhrases([where, phrase('Switch community', '切换小区')], ', ')}
        onPress={() => setSwitching(true)}
        style={styles.where}
      >
        <Icon name="home" size={16} color={brand} />
        <Words size="small" weight="medium" tone="brand" lines={1}>
          {where}
        </Words>
        <Icon name="expand-more" size={18} color={brand} />
      </Tappable>
      {isSwitching && <CommunitySwitcher onClose={() => setSwitching(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 12, paddingBottom: 0 },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginRight: -space.sm, zIndex: 1 },
  name: { flex: 1 },
  where: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    marginTop: -6,
  },
});
