import { signInApi } from '@smart-community/core/accounts/sign-in';
import { refuse } from '@smart-community/core/api/fields';
import { phrase } from '@smart-community/core/phrase';
import { readServerAddress } from '@smart-community/core/server-address';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { call } from '../../../data/api';
import { changeSettings, useSettings } from '../../../data/settings';
import { fixedServerUrl, goToServer } from '../../../infrastructure/device';
import { ActionButton } from '../../components/Buttons';
import { SubmitButton, TextField } from '../../components/forms/Fields';
import { useApiForm } from '../../hooks/form';
import { SignInFrame } from './SignInFrame';

const schema = z.object({
  address: z.string().transform((typed, context) => {
    const address = readServerAddress(typed, __DEV__);
    return 'url' in address ? address.url : refuse(context, address.fault);
  }),
});

async function chooseServer(serverUrl: string): Promise<void> {
  if (fixedServerUrl) return goToServer(serverUrl);
  await call(signInApi.server, { serverUrl });
  changeSettings({ serverUrl });
}

/** Every estate hosts its own server, so a new phone must first be told which. */
export function ServerStep({
  suggested,
  onDone,
}: {
  suggested?: string | undefined;
  onDone(): void;
}): ReactElement {
  const current = useSettings(settings => settings.serverUrl);
  const form = useApiForm({
    schema,
    defaults: { address: suggested ?? current ?? '' },
    send: values => chooseServer(schema.parse(values).address),
    onDone,
  });
  return (
    <SignInFrame title={phrase('Your estate’s server', '小区服务器')}>
      <TextField
        form={form}
        name="address"
        label={phrase('Server address', '服务器地址')}
        hint={phrase('The property office can tell you this.', '可向物业咨询。')}
        placeholder="estate.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={phrase('Continue', '继续')} />
      {current && <ActionButton variant="quiet" label={phrase('Cancel', '取消')} onPress={onDone} />}
    </SignInFrame>
  );
}
