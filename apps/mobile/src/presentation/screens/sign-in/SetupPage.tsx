import type { Tokens } from '@smart-community/core/accounts/api';
import { setupInput, signInApi } from '@smart-community/core/accounts/sign-in';
import { phrase } from '@smart-community/core/phrase';
import { readServerAddress } from '@smart-community/core/server-address';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { call } from '../../../data/api';
import { beginSession, signOut } from '../../../data/session';
import { changeSettings } from '../../../data/settings';
import { ApiFailure, wordsFor } from '../../../domain/failure';
import { deviceName, deviceTimeZone } from '../../../infrastructure/device';
import { ActionButton } from '../../components/Buttons';
import { SubmitButton, TextField } from '../../components/forms/Fields';
import { Spinner } from '../../components/States';
import { Callout } from '../../components/Tag';
import { Words } from '../../components/Words';
import { useAction } from '../../hooks/action';
import { useApiForm } from '../../hooks/form';
import { useLink } from '../../stores/link';
import { CommunityFields } from '../manage/CommunityFields';
import { SignInFrame } from './SignInFrame';

interface Link {
  serverUrl: string;
  token: string;
}

const leave = (): void => useLink.setState({ link: null });

async function enter(serverUrl: string, tokens: Tokens): Promise<void> {
  // First, so that the tokens of one server never reach another.
  await signOut();
  changeSettings({ serverUrl });
  await beginSession(tokens);
  leave();
}

function CreateCommunity({ serverUrl, token }: Link): ReactElement {
  const form = useApiForm({
    schema: setupInput,
    defaults: { name: '', city: '', timezone: deviceTimeZone(), adminName: '', to: '' },
    send: async values =>
      enter(serverUrl, await call(signInApi.setUp, { serverUrl, body: { ...values, token, deviceName } })),
  });
  return (
    <>
      <CommunityFields form={form} />
      <TextField form={form} name="adminName" label={phrase('Your name', '您的姓名')} autoComplete="name" />
      <TextField
        form={form}
        name="to"
        label={phrase('Your mobile number or e-mail', '您的手机号或邮箱')}
        hint={phrase('You become the admin, and sign in with this.', '您将成为管理员，并以此登录。')}
        inputMode="email"
        autoCapitalize="none"
      />
      <SubmitButton form={form} label={phrase('Create the community', '创建小区')} />
    </>
  );
}

function Recover({ serverUrl, token }: Link): ReactElement {
  const signIn = useAction(async () =>
    enter(serverUrl, await call(signInApi.recover, { serverUrl, body: { token, deviceName } })),
  );
  return (
    <ActionButton
      label={phrase('Sign in as the admin', '以管理员身份登录')}
      busy={signIn.isBusy}
      onPress={signIn.run}
    />
  );
}

export default function SetupPage({ server, token }: { server: string; token: string }): ReactElement {
  const { data: link, error } = useQuery({
    queryKey: ['setup link', token],
    async queryFn() {
      const address = readServerAddress(server, __DEV__);
      if ('fault' in address) throw new ApiFailure(400, 'bad_address', address.fault);
      return {
        serverUrl: address.url,
        token,
        ...(await call(signInApi.inspectLink, { serverUrl: address.url, body: { token } })),
      };
    },
  });
  return (
    <SignInFrame
      title={
        link?.purpose === 'recover'
          ? phrase('Welcome back', '欢迎回来')
          : phrase('Set up your community', '创建您的小区')
      }
      below={<ActionButton variant="quiet" compact label={phrase('Cancel', '取消')} onPress={leave} />}
    >
      <Words size="small" tone="quiet" center>
        {server}
      </Words>
      {link ? (
        link.purpose === 'create' ? (
          <CreateCommunity {...link} />
        ) : (
          <Recover {...link} />
        )
      ) : error ? (
        <Callout tone="bad" words={wordsFor(error)} />
      ) : (
        <Spinner />
      )}
    </SignInFrame>
  );
}
