import { phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Image, StyleSheet, View } from 'react-native';
import { openAppSettings } from '../../../infrastructure/device';
import { pickPhotos, type PhotoSource } from '../../../infrastructure/photo-picker';
import { corner } from '../../constants/theme';
import { useSay } from '../../hooks/appearance';
import { ActionButton } from '../Buttons';
import { IconBadge } from '../Icon';
import { Cluster } from '../Layout';
import { Callout } from '../Tag';
import { Tappable } from '../Tappable';
import { Labelled, type FieldProps } from './Fields';

const deniedWords = {
  camera: phrase(
    'This app may not use the camera. Allow it in Settings.',
    '未获得相机权限，请在系统设置中开启。',
  ),
  library: phrase(
    'This app may not see your photos. Allow it in Settings.',
    '未获得相册权限，请在系统设置中开启。',
  ),
};

/** Holds the URIs of photos on the phone. Pass them to `uploadPhotos` when the form is sent. */
export function PhotosField<Values extends FieldValues>({
  form,
  name,
  max,
  ...words
}: FieldProps<Values> & { max: number }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const [trouble, setTrouble] = useState<PhotoSource | 'unavailable' | null>(null);
  const say = useSay();
  const uris: string[] = field.value;

  async function add(source: PhotoSource): Promise<void> {
    const picked = await pickPhotos(source, max - uris.length);
    if ('failure' in picked) return setTrouble(picked.failure === 'denied' ? source : picked.failure);
    setTrouble(null);
    field.onChange([...uris, ...picked.uris]);
  }

  return (
    <Labelled {...words} error={fieldState.error?.message}>
      <Cluster>
        {uris.map((uri, index) => (
          <View key={index}>
            <Image
              source={{ uri }}
              aria-label={say(phrase(`Photo ${index + 1}`, `照片 ${index + 1}`))}
              style={styles.photo}
            />
            <Tappable
              label={phrase(`Remove photo ${index + 1}`, `移除照片 ${index + 1}`)}
              onPress={() => field.onChange(uris.filter((_, other) => other !== index))}
              style={styles.remove}
            >
              <IconBadge name="close" tone="neutral" size={26} solid />
            </Tappable>
          </View>
        ))}
      </Cluster>
      {uris.length < max && (
        <Cluster>
          <ActionButton
            variant="tonal"
            compact
            icon="photo-camera"
            label={phrase('Take a photo', '拍照')}
            onPress={() => add('camera')}
          />
          <ActionButton
            variant="tonal"
            compact
            icon="photo-library"
            label={phrase('Choose a photo', '从相册选择')}
            onPress={() => add('library')}
          />
        </Cluster>
      )}
      {trouble === 'unavailable' && (
        <Callout
          tone="bad"
          words={phrase('That photo could not be read. Try another.', '无法读取该照片，请换一张。')}
        />
      )}
      {trouble && trouble !== 'unavailable' && (
        <Callout tone="caution" words={deniedWords[trouble]}>
          <ActionButton compact label={phrase('Open Settings', '打开设置')} onPress={openAppSettings} />
        </Callout>
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  photo: { width: 96, height: 96, borderRadius: corner.md },
  remove: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: 4 },
});
