import { addressInput, sampleSignIn, signInApi } from '@smart-community/core/accounts/sign-in';
import { phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { call } from '../../../data/api';
import { beginSession } from '../../../data/session';
import { useSettings } from '../../../data/settings';
import { deviceName } from '../../../infrastructure/device';
import { ActionButton } from '../../components/Buttons';
import { SubmitButton, TextField } from '../../components/forms/Fields';
import { Cluster, Panel } from '../../components/Layout';
import { Words } from '../../components/Words';
import { useAction } from '../../hooks/action';
import { useApiForm } from '../../hooks/form';
import { useReply } from '../../hooks/replies';
import { useLink } from '../../stores/link';
import { CodeStep, requestCode, type CodeRequest } from './CodeStep';
import { ServerStep } from './ServerStep';
import { SignInFrame } from './SignInFrame';

function SampleAccounts(): ReactElement | null {
  const accounts = useReply(signInApi.server, { stored: false }).data?.sampleAccounts ?? [];
  const signIn = useAction(async (key: string) =>
    beginSession(await call(sampleSignIn, { body: { key, deviceName } })),
  );
  if (accounts.length === 0) return null;
  return (
    <Panel gap="sm">
      <Words size="small" tone="quiet">
        {phrase('Demo: sign in as a sample account', '演示：使用示例账号登录')}
      </Words>
      <Cluster>
        {accounts.map(({ key, label }) => (
          <ActionButton key={key} variant="tonal" compact label={label} onPress={() => signIn.run(key)} />
        ))}
      </Cluster>
    </Panel>
  );
}

export default function SignInPage(): ReactElement {
  const serverUrl = useSettings(settings => settings.serverUrl);
  const linkedServer = useLink(({ link }) => link?.server);
  const [isChoosingServer, setChoosingServer] = useState(false);
  const [request, setRequest] = useState<CodeRequest | null>(null);
  const form = useApiForm({
    schema: addressInput,
    defaults: { to: '' },
    send: ({ to }) => requestCode(to),
    onDone: setRequest,
  });

  if (!serverUrl || isChoosingServer)
    return <ServerStep suggested={linkedServer} onDone={() => setChoosingServer(false)} />;
  if (request) return <CodeStep request={request} onChange={setRequest} />;
  const host = serverUrl.replace(/^https?:\/\//, '');
  return (
    <SignInFrame
      title={phrase('Sign in', '登录')}
      below={
        <>
          <SampleAccounts />
          <ActionButton
            variant="quiet"
            compact
            icon="dns"
            label={phrase(`Server: ${host}`, `服务器：${host}`)}
            onPress={() => setChoosingServer(true)}
          />
        </>
      }
    >
      <TextField
        form={form}
        name="to"
        label={phrase('Mobile number or e-mail', '手机号或邮箱')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={phrase('Get a code', '获取验证码')} />
    </SignInFrame>
  );
}
