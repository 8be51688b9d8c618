import { cameraApi, cameraInput } from '@smart-community/core/cameras/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { call } from '../../../data/api';
import { AskFirstButton } from '../../components/AskFirstButton';
import { ActionButton } from '../../components/Buttons';
import { TextField, ToggleField } from '../../components/forms/Fields';
import { FormPage } from '../../components/forms/FormPage';
import { Panel } from '../../components/Layout';
import { useApiForm, type Form } from '../../hooks/form';
import { useGo, type Screens } from '../../navigation/types';
import { GatewayField } from '../gateways/GatewayField';

type Values = z.input<typeof cameraInput>;

const verbatim = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;

function SourceFields({ form, hasPassword }: { form: Form<Values>; hasPassword: boolean }): ReactElement {
  return (
    <Panel>
      <GatewayField form={form} name="gatewayId" />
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
  return (
    <FormPage
      title={camera ? phrase('Edit the camera', '编辑摄像头') : phrase('Add a camera', '添加摄像头')}
      form={form}
    >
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
          <AskFirstButton
            label={phrase('Delete the camera', '删除摄像头')}
            question={phrase('Delete this camera?', '删除该摄像头？')}
            act={() => call(cameraApi.remove, { params })}
            onDone={() => go.goBack()}
          />
        </>
      )}
    </FormPage>
  );
}
