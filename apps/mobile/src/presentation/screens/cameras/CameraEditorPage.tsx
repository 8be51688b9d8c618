import { cameraApi, cameraInput } from '@smart-community/core/cameras/api';
import { gatewayApi } from '@smart-community/core/gateways/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { call } from '../../../data/api';
import { ActionButton } from '../../components/Buttons';
import { ChoiceField, DraftNote, SubmitButton, TextField, ToggleField } from '../../components/forms/Fields';
import { Panel } from '../../components/Layout';
import { Page } from '../../components/Page';
import { useAction } from '../../hooks/action';
import { useApiForm, type Form } from '../../hooks/form';
import { useList } from '../../hooks/replies';
import { useGo, type Screens } from '../../navigation/types';

type Values = z.input<typeof cameraInput>;

const verbatim = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;

function SourceFields({ form, hasPassword }: { form: Form<Values>; hasPassword: boolean }): ReactElement {
  const go = useGo();
  const onSite = useList(gatewayApi.list, { all: true }).data?.filter(({ simulated }) => !simulated);
  return (
    <Panel>
      <ChoiceField
        form={form}
        name="gatewayId"
        label={phrase('Gateway on the camera’s network', '与摄像头同一网络的网关')}
        options={(onSite ?? []).map(({ id, name }) => ({ value: id, label: name }))}
      />
      {onSite?.length === 0 && (
        <ActionButton
          variant="outline"
          label={phrase('Set up a gateway', '设置网关')}
          onPress={() => go.navigate('Gateways')}
        />
      )}
      <TextField
        form={form}
        name="address"
        label={phrase('RTSP address', 'RTSP 地址')}
        hint={phrase(
          'Use an H.264 stream. The sub-stream suits phones.',
          '请使用 H.264 码流，子码流更适合手机。',
        )}
        placeholder="rtsp://192.168.1.64/stream"
        inputMode="url"
        {...verbatim}
      />
      <TextField form={form} name="username" label={phrase('User name', '用户名')} {...verbatim} />
      <TextField
        form={form}
        name="password"
        label={phrase('Password', '密码')}
        hint={
          hasPassword
            ? phrase('Leave it empty to keep the stored one.', '留空则保留已保存的密码。')
            : undefined
        }
        secureTextEntry
        {...verbatim}
      />
    </Panel>
  );
}

export default function CameraEditorPage({ camera }: Screens['CameraEditor']): ReactElement {
  const go = useGo();
  const params = { id: camera?.id ?? 'new' };
  const form = useApiForm({
    schema: cameraInput,
    defaults: {
      name: camera?.name ?? '',
      public: camera?.public ?? false,
      simulated: camera?.simulated ?? false,
      gatewayId: camera && !camera.simulated ? camera.gatewayId : null,
      address: camera?.address ?? '',
      username: camera?.username ?? '',
      password: '',
    },
    draft: `camera.${params.id}`,
    secret: ['password'],
    send: (body, requestId) =>
      camera
        ? call(cameraApi.update, { params, body })
        : call(cameraApi.create, { body: { ...body, requestId } }),
    success: phrase('Saved', '已保存'),
    onDone: () => go.goBack(),
  });
  const isSimulated = useWatch({ control: form.control, name: 'simulated' });
  const deletion = phrase('Delete the camera', '删除摄像头');
  const remove = useAction(() => call(cameraApi.remove, { params }), {
    ask: { title: phrase('Delete this camera?', '删除该摄像头？'), action: deletion, isDestructive: true },
    onDone: () => go.goBack(),
  });
  return (
    <Page
      title={camera ? phrase('Edit the camera', '编辑摄像头') : phrase('Add a camera', '添加摄像头')}
      footer={<SubmitButton form={form} label={phrase('Save', '保存')} />}
    >
      <DraftNote form={form} />
      <Panel>
        <TextField form={form} name="name" label={phrase('Name', '名称')} />
        <ToggleField
          form={form}
          name="public"
          label={phrase('Residents may watch', '允许住户查看')}
          hint={phrase('Otherwise only staff see it.', '否则仅员工可见。')}
        />
        <ToggleField
          form={form}
          name="simulated"
          label={phrase('Simulated', '模拟')}
          hint={phrase('Shows a test pattern, with no hardware.', '显示测试图案，无需硬件。')}
        />
      </Panel>
      {!isSimulated && <SourceFields form={form} hasPassword={camera?.hasPassword ?? false} />}
      {camera && (
        <>
          <ActionButton
            variant="tonal"
            icon="videocam"
            label={phrase('Watch', '查看画面')}
            onPress={() => go.navigate('Camera', camera)}
          />
          <ActionButton variant="danger" label={deletion} busy={remove.isBusy} onPress={remove.run} />
        </>
      )}
    </Page>
  );
}
