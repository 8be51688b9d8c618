import { posterApi } from '@smart-community/core/joining/api';
import { phrase } from '@smart-community/core/phrase';
import { isLoopback } from '@smart-community/core/server-address';
import type { ReactElement } from 'react';
import { call } from '../../../data/api';
import { shareFile, shareText } from '../../../infrastructure/share';
import { ActionButton } from '../../components/Buttons';
import { Panel } from '../../components/Layout';
import { Page } from '../../components/Page';
import { QrCode } from '../../components/QrCode';
import { Loaded } from '../../components/States';
import { Callout } from '../../components/Tag';
import { Words } from '../../components/Words';
import { useAccount } from '../../hooks/account';
import { useAction } from '../../hooks/action';
import { useSay } from '../../hooks/appearance';
import { useReply } from '../../hooks/replies';
import { showToast } from '../../stores/feedback';

const title = phrase('Lobby poster', '大堂海报');
const hostOf = (url: string): string => url.replace(/^\w+:\/\/|(:\d+)?\/#.*$/g, '');

export default function LobbyPosterPage(): ReactElement {
  const say = useSay();
  const link = useReply(posterApi.link);
  const { community } = useAccount();
  const print = useAction(async () => shareFile(await call(posterApi.poster), `${say(title)}.html`));
  const share = useAction(shareText, {
    onDone: how => how === 'copied' && showToast(phrase('Copied', '已复制')),
  });
  return (
    <Page
      title={title}
      reply={link}
      footer={
        <ActionButton
          icon="print"
          label={phrase('Get the poster to print', '获取可打印的海报')}
          busy={print.isBusy}
          onPress={print.run}
        />
      }
    >
      <Loaded reply={link}>
        {({ url }) => (
          <>
            {isLoopback(hostOf(url)) && (
              <Callout
                tone="caution"
                words={phrase(
                  'This code works only on the computer that runs the server. Ask whoever installed it to set its public address before you print.',
                  '该二维码只能在运行服务器的电脑上使用。打印前，请联系安装人员设置服务器的公开地址。',
                )}
              />
            )}
            <Panel>
              <Words size="lead" weight="bold" center>
                {community?.name ?? ''}
              </Words>
              <QrCode value={url} label={phrase('Code for joining', '加入小区的二维码')} />
              <Words size="small" tone="quiet" center>
                {phrase(
                  'The code admits nobody by itself. Listed residents confirm their home, and others apply with a proof.',
                  '二维码本身不授予任何权限。名单内的住户确认房屋即可入住，其他人须上传证明并等待审核。',
                )}
              </Words>
              <ActionButton
                variant="tonal"
                icon="share"
                label={phrase('Share the link', '分享链接')}
                onPress={() => share.run(url)}
              />
            </Panel>
          </>
        )}
      </Loaded>
    </Page>
  );
}
