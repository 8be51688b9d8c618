import { photoApi } from '@smart-community/core/files/api';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { call } from '../../data/api';
import { toDataUri } from '../../infrastructure/data-uri';
import { corner } from '../constants/theme';
import { usePalette, useSay, type Wording } from '../hooks/appearance';
import { Icon } from './Icon';

interface PhotoProps {
  /** A photo's URL as the API gives it. */
  url: string;
  label: Wording;
  size?: 'thumbnail' | 'full';
  style: StyleProp<ViewStyle>;
}

/** Photos are private, so they are fetched with the token and kept in memory only. */
export function Photo({ url, label, size = 'thumbnail', style }: PhotoProps): ReactElement {
  const { tint, ink } = usePalette().tones.neutral;
  const { data: uri, isError } = useQuery({
    queryKey: ['photo', url, size],
    queryFn: async () =>
      toDataUri(await call(photoApi.download, { params: { id: url.split('/').pop()! }, query: { size } })),
    staleTime: Infinity,
  });
  return (
    <View
      role="img"
      aria-label={useSay()(label)}
      accessible
      style={[styles.frame, { backgroundColor: tint }, style]}
    >
      {uri ? (
        <Image
          source={{ uri }}
          resizeMode={size === 'full' ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={isError ? 'broken-image' : 'image'} color={ink} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: corner.md, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
});
