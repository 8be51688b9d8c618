import { useIsFocused } from '@react-navigation/native';
import { encodeMyCode, MY_CODE_REFRESH } from '@smart-community/core/doors/my-code';
import { roleName } from '@smart-community/core/people/memberships';
import { unitLabel } from '@smart-community/core/people/units';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { SECOND } from '@smart-community/core/time';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { registerPhoneKey, usePhoneKey, type PhoneKey } from '../../../data/phone-key';
import { serverNow } from '../../../data/server-clock';
import { wordsFor } from '../../../domain/failure';
import { sign } from '../../../infrastructure/signing';
import { ActionButton } from '../../components/Buttons';
import { Stack } from '../../components/Layout';
import { Page } from '../../components/Page';
import { QrCode } from '../../components/QrCode';
import { Message, Spinner } from '../../components/States';
import { Callout } from '../../components/Tag';
import { Words } from '../../components/Words';
import { corner, space } from '../../constants/theme';
import { useAccount } from '../../hooks/account';
import { usePalette } from '../../hooks/appearance';
import { useNow } from '../../hooks/timing';

const LARGEST_CODE = 308;
const title = phrase('My Code', '我的码');

function RotatingCode({ phoneKey: { keyId, secretKey } }: { phoneKey: PhoneKey }): ReactElement {
  const userId = useAccount().user.id;
  const { line, tones } = usePalette();
  const size = Math.min(LARGEST_CODE, useWindowDimensions().width - 2 * space.lg);
  const now = useNow(SECOND);
  const [issuedAt, setIssuedAt] = useState(now);
  // The age turns negative when the server corrects a clock that was ahead.
  const age = now - issuedAt;
  if (age >= MY_CODE_REFRESH || age < -5 * SECOND) setIssuedAt(now);
  const code = useMemo(
    () => encodeMyCode({ userId, keyId, issuedAt }, message => sign(secretKey, message)),
    [userId, keyId, issuedAt, secretKey],
  );
  const left = Math.min(MY_CODE_REFRESH, MY_CODE_REFRESH - age);
  const seconds = Math.ceil(left / SECOND);
  return (
    <Stack style={styles.centred}>
      <QrCode value={code} label={title} size={size} />
      <View style={[styles.track, { width: size, backgroundColor: line }]}>
        <View style={{ width: (size * left) / MY_CODE_REFRESH, backgroundColor: tones.brand.ink }} />
      </View>
      <Words size="small" tone="quiet" center>
        {phrase(`New code in ${seconds} s`, `${seconds} 秒后刷新`)}
      </Words>
      <ActionButton
        variant="quiet"
        compact
        icon="refresh"
        label={phrase('New code now', '立即刷新')}
        // Codes of the same second are the same code.
        onPress={() => setIssuedAt(Math.max(serverNow(), issuedAt + SECOND))}
      />
    </Stack>
  );
}

export default function MyCodePage(): ReactElement {
  const { user, community, homes, memberships } = useAccount();
  const { key, error } = usePhoneKey();
  // Each visit starts with a new code, and nothing ticks behind another tab.
  const isFocused = useIsFocused();
  const main = homes[0] ?? memberships.find(({ status }) => status === 'active');
  return (
    <Page title={title}>
      <View>
        <Words role="heading" size="headline" weight="bold" center>
          {user.name}
        </Words>
        <Words size="small" tone="quiet" center>
          {joinPhrases([community?.name, main && (main.unit ? unitLabel(main.unit) : roleName(main))])}
        </Words>
      </View>
      {key && isFocused && <RotatingCode phoneKey={key} />}
      {key ? (
        <Callout
          words={phrase(
            'Works at doors and gates, with or without a signal. Each code opens a door once.',
            '可在门禁和大门使用，没有信号也能用。每个码在同一道门只能用一次。',
          )}
        />
      ) : error ? (
        <Message
          icon="cloud-off"
          tone="caution"
          title={wordsFor(error)}
          hint={phrase('This phone must be online once to get its code.', '手机需要联网一次才能生成我的码。')}
        >
          <ActionButton
            variant="tonal"
            compact
            label={phrase('Try again', '重试')}
            onPress={registerPhoneKey}
          />
        </Message>
      ) : (
        <Spinner />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center' },
  track: {
    height: 6,
    marginTop: space.sm,
    flexDirection: 'row',
    borderRadius: corner.sm,
    overflow: 'hidden',
  },
});
