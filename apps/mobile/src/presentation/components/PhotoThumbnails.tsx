import { phrase, type Phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Cluster } from './Layout';
import { Photo } from './Photo';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';

const nameOf = (index: number): Phrase => phrase(`Photo ${index + 1}`, `照片 ${index + 1}`);

/** Stored photos as small squares. A tap shows one whole. */
export function PhotoThumbnails({ urls }: { urls: string[] }): ReactElement | null {
  const [opened, setOpened] = useState<string | null>(null);
  if (urls.length === 0) return null;
  return (
    <Cluster>
      {urls.map((url, index) => (
        <Tappable key={url} label={nameOf(index)} onPress={() => setOpened(url)}>
          <Photo url={url} label={nameOf(index)} style={styles.small} />
        </Tappable>
      ))}
      {opened && (
        <Sheet title={nameOf(urls.indexOf(opened))} onClose={() => setOpened(null)}>
          <Photo url={opened} label={nameOf(urls.indexOf(opened))} size="full" style={styles.whole} />
        </Sheet>
      )}
    </Cluster>
  );
}

const styles = StyleSheet.create({
  small: { width: 96, height: 96 },
  whole: { width: '100%', aspectRatio: 0.85 },
});
