import { spacedPin } from '@smart-community/core/doors/pass-code';
import type { Pass } from '@smart-community/core/passes/api';
import { visitRule, windowLabel } from '@smart-community/core/passes/wording';
import { phrase } from '@smart-community/core/phrase';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QrSvg from 'react-native-qrcode-svg';
import Svg, { G, Rect, Text } from 'react-native-svg';
import { shareImage, shareText, type Shared } from '../../../infrastructure/share';
import { ActionButton } from '../../components/Buttons';
import { Grid } from '../../components/Layout';
import { light } from '../../constants/theme';
import { useAccount, useCommunityTime } from '../../hooks/account';
import { useAction } from '../../hooks/action';
import { useSay } from '../../hooks/appearance';
import { showToast } from '../../stores/feedback';

const [WIDTH, HEIGHT, QR_SIZE] = [600, 860, 440];
const SIDE_MARGIN = 30;

interface LineProps {
  y: number;
  size: number;
  fill?: string;
  isBold?: boolean;
  children: string;
}

/** One centred line of the picture. SVG does not wrap, so a long one is set smaller. */
function Line({ y, size, fill = light.text, isBold, children }: LineProps): ReactElement {
  const ems = [...children].reduce((sum, character) => sum + (character > '\u2E7F' ? 1 : 0.62), 0);
  return (
    <Text
      {...{ y, fill }}
      x={WIDTH / 2}
      textAnchor="middle"
      fontFamily="system-ui, sans-serif"
      fontSize={Math.min(size, (WIDTH - 2 * SIDE_MARGIN) / ems)}
      fontWeight={isBold ? '700' : '400'}
    >
      {children}
    </Text>
  );
}

function sayHowShared(shared: Shared): void {
  if (shared === 'copied') showToast(phrase('Invitation copied', '邀请已复制'));
  if (shared === 'saved') showToast(phrase('Picture saved', '图片已保存'));
}

/** Both ways to hand a pass over. The picture is drawn on the phone, so neither needs the server. */
export function SharePass({ pass }: { pass: Pass }): ReactElement {
  const say = useSay();
  const place = useAccount().community?.name ?? '';
  const { timeZone } = useCommunityTime();
  const picture = useRef<Svg>(null);
  const validity = windowLabel(Date.parse(pass.validFrom), Date.parse(pass.worksUntil), timeZone);
  const heading = say(phrase(`Visitor pass for ${pass.visitorName}`, `${pass.visitorName}的访客通行证`));
  const pin = `${say(phrase('PIN', '密码'))} ${spacedPin(pass.pin)}`;

  const asLink = useAction(() => shareText([`${place} · ${heading}`, validity, pin, pass.url].join('\n')), {
    onDone: sayHowShared,
  });
  const asImage = useAction(
    async () => {
      const base64 = await new Promise<string>(resolve => picture.current?.toDataURL(resolve));
      // iOS breaks its base64 into lines.
      return shareImage(`data:image/png;base64,${base64.replace(/\s/g, '')}`, 'visitor-pass.png');
    },
    { onDone: sayHowShared },
  );

  return (
    <View>
      <Grid cellWidth={150} maxColumns={2}>
        <ActionButton
          icon="link"
          label={phrase('Share link', '分享链接')}
          busy={asLink.isBusy}
          onPress={asLink.run}
        />
        <ActionButton
          variant="tonal"
          icon="image"
          label={phrase('Share image', '分享图片')}
          busy={asImage.isBusy}
          onPress={asImage.run}
        />
      </Grid>
      <View aria-hidden style={styles.unseen}>
        <Svg ref={picture} width={WIDTH} height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Rect width={WIDTH} height={HEIGHT} fill={light.card} />
          <Rect width={WIDTH} height={130} fill={light.tones.brand.ink} />
          <Line y={60} size={36} fill={light.onInk} isBold>
            {place}
          </Line>
          <Line y={102} size={24} fill={light.onInk}>
            {heading}
          </Line>
          <G transform={`translate(${(WIDTH - QR_SIZE) / 2} 195)`}>
            <QrSvg value={pass.code} size={QR_SIZE} />
          </G>
          <Line y={730} size={42} isBold>
            {pin}
          </Line>
          <Line y={780} size={26}>
            {validity}
          </Line>
          <Line y={822} size={20} fill={light.quiet}>
            {say(visitRule(pass.allowsReentry))}
          </Line>
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // It must be laid out to be captured.
  unseen: { position: 'absolute', bottom: 0, left: -4 * WIDTH, opacity: 0, pointerEvents: 'none' },
});
