import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, spacing } from '../theme';
import { ModalSurface } from './dialog/ModalSurface';
import { IconButton } from './IconButton';
import { RemoteImage } from './RemoteImage';

interface ImageViewerProps {
  /** The image to show full screen; null hides the viewer. */
  path: string | null;
  onClose(): void;
}

export function ImageViewer({ path, onClose }: ImageViewerProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <ModalSurface
      isVisible={path !== null}
      label={t('photo.label')}
      placement="fullScreen"
      onClose={onClose}
    >
      <ScrollView maximumZoomScale={4} contentContainerStyle={styles.zoomArea}>
        <RemoteImage
          path={path}
          label={t('photo.label')}
          placeholderIcon="image-outline"
          resizeMode="contain"
          style={styles.image}
        />
      </ScrollView>
      <IconButton
        icon="close"
        label={t('close')}
        variant="secondary"
        onPress={onClose}
        style={[styles.closeButton, { top: insets.top + spacing.lg }]}
      />
    </ModalSurface>
  );
}

const styles = StyleSheet.create({
  zoomArea: { flexGrow: 1, backgroundColor: palette.backdrop },
  image: { flex: 1, backgroundColor: palette.transparent },
  closeButton: { position: 'absolute', right: spacing.lg },
});
