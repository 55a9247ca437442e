import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { RADII } from '../../theme';

/** The area of the viewfinder and of the frozen photo. It takes the height that the controls leave. */
export function PhotoFrame({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.frame}>{children}</View>;
}

export function FrozenPhoto({ photoUri }: { photoUri: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <PhotoFrame>
      <View style={[StyleSheet.absoluteFill, styles.centered]}>
        <Image
          accessible
          role="img"
          aria-label={t('photo.photoLabel')}
          accessibilityIgnoresInvertColors
          source={{ uri: photoUri }}
          resizeMode="contain"
          style={styles.photo}
        />
      </View>
    </PhotoFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minWidth: 120,
    minHeight: 88,
    maxHeight: 520,
    overflow: 'hidden',
    borderRadius: RADII.lg,
    // Black in both themes, like the bars around any camera image.
    backgroundColor: '#000000',
  },
  centered: { justifyContent: 'center' },
  // Taller than any photo, so that the photo fits by width and the frame never crops a digit at the side.
  photo: { width: '100%', aspectRatio: 9 / 16 },
});
