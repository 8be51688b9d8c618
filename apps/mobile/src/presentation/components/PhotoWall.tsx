import { phrase, type Phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './Buttons';
import { Photo } from './Photo';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';

/** Thumbnails, three to a row. A full photo is fetched only when one is opened. */
export function PhotoWall({ urls }: { urls: string[] }): ReactElement | null {
  const [open, setOpen] = useState<number | null>(null);
  if (urls.length === 0) return null;
  const nameOf = (index: number): Phrase =>
    phrase(`Photo ${index + 1} of ${urls.length}`, `第 ${index + 1} 张照片，共 ${urls.length} 张`);
  return (
    <View style={styles.wall}>
      {urls.map((url, index) => (
        <Tappable
          key={url}
          label={nameOf(index)}
          onPress={() => setOpen(index)}
          style={urls.length === 1 ? styles.alone : styles.cell}
        >
          <Photo url={url} label={nameOf(index)} style={{ aspectRatio: urls.length === 1 ? 4 / 3 : 1 }} />
        </Tappable>
      ))}
      {open !== null && (
        <Sheet title={nameOf(open)} onClose={() => setOpen(null)}>
          <Photo url={urls[open]!} label={nameOf(open)} size="full" style={styles.full} />
          {urls.length > 1 && (
            <View style={styles.steps}>
              <IconButton
                icon="chevron-left"
                label={phrase('Previous photo', '上一张')}
                disabled={open === 0}
                onPress={() => setOpen(open - 1)}
              />
              <IconButton
                icon="chevron-right"
                label={phrase('Next photo', '下一张')}
                disabled={open === urls.length - 1}
                onPress={() => setOpen(open + 1)}
              />
            </View>
          )}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wall: { flexDirection: 'row', flexWrap: 'wrap', margin: -2, maxWidth: 480 },
  cell: { width: '33.33%', padding: 2 },
  alone: { width: '66.66%', padding: 2 },
  full: { width: '100%', aspectRatio: 1 },
  steps: { flexDirection: 'row', justifyContent: 'space-between' },
});
