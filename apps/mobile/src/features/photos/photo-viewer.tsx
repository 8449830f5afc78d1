import type { ReactNode } from 'react';
import { Image, ScrollView, StyleSheet } from 'react-native';
import { DARK_COLORS } from '../../ui/theme';
import { FullScreenModal } from './full-screen-modal';

interface PhotoViewerProps {
  title: string;
  uri: string;
  footer?: ReactNode;
  onDismiss: () => void;
}

/** Shows one photo on the whole screen. iOS also zooms it with a pinch. */
export function PhotoViewer({ uri, ...modalProps }: PhotoViewerProps): ReactNode {
  return (
    <FullScreenModal {...modalProps}>
      <ScrollView maximumZoomScale={4} style={styles.backdrop} contentContainerStyle={styles.fill}>
        <Image
          accessible
          aria-label={modalProps.title}
          source={{ uri }}
          resizeMode="contain"
          style={styles.fill}
        />
      </ScrollView>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: DARK_COLORS.background },
  fill: { flex: 1 },
});
