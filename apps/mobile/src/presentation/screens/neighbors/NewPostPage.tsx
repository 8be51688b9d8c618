import { MAX_POST_IMAGES, postApi, postDraft } from '@smart-community/core/neighbors/api';
import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { call, uploadPhotos } from '../../../data/api';
import { TextField } from '../../components/forms/Fields';
import { FormPage } from '../../components/forms/FormPage';
import { PhotosField } from '../../components/forms/PhotosField';
import { Panel } from '../../components/Layout';
import { useApiForm } from '../../hooks/form';
import { useGo } from '../../navigation/types';

export default function NewPostPage(): ReactElement {
  const go = useGo();
  const form = useApiForm({
    schema: postDraft,
    defaults: { text: '', images: [] },
    draft: 'post',
    send: async ({ text, images = [] }, requestId) =>
      call(postApi.create, { body: { text, images: await uploadPhotos(images), requestId } }),
    success: phrase('Posted', '已发布'),
    onDone: () => go.goBack(),
  });
  return (
    <FormPage title={phrase('Write a post', '发布动态')} form={form} submitLabel={phrase('Post', '发布')}>
      <Panel>
        <TextField
          form={form}
          name="text"
          label={phrase('Your post', '内容')}
          hint={phrase(
            'Members of this community see it, with your name but not your home.',
            '本小区成员可见，显示您的姓名，不显示房号。',
          )}
          multiline
        />
        <PhotosField
          form={form}
          name="images"
          max={MAX_POST_IMAGES}
          label={phrase(`Photos (up to ${MAX_POST_IMAGES})`, `照片（最多 ${MAX_POST_IMAGES} 张）`)}
        />
      </Panel>
    </FormPage>
  );
}
