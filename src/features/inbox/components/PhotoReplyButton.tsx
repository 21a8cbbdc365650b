import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useUploadPickedImageMutation } from '../../../api/uploads';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/dialog/Dialog';
import { IconButton } from '../../../components/IconButton';
import { RemoteImage } from '../../../components/RemoteImage';
import { usePickImage } from '../../../hooks/usePickImage';
import { getErrorMessage } from '../../../i18n';
import type { PickedImage } from '../../../services';
import { queueCommand, useAppDispatch } from '../../../store';
import { palette, sizes } from '../../../theme';

interface PhotoReplyButtonProps {
  conversationId: string;
  disabled: boolean;
}

/** Picks a photo, shows it for confirmation, uploads it and queues it as a reply. */
export function PhotoReplyButton({ conversationId, disabled }: PhotoReplyButtonProps) {
  const { t } = useTranslation(['inbox', 'common']);
  const dispatch = useAppDispatch();
  const pickImage = usePickImage();
  const [pickedImage, setPickedImage] = useState<PickedImage>();
  const [uploadImage, upload] = useUploadPickedImageMutation();

  const closeSheet = () => {
    if (!upload.isLoading) {
      setPickedImage(undefined);
      upload.reset();
    }
  };

  const sendImage = async (picked: PickedImage) => {
    const { data: image } = await uploadImage(picked);
    if (image) {
      dispatch(queueCommand({ type: 'createReply', conversationId, image }));
      setPickedImage(undefined);
    }
  };

  return (
    <>
      <IconButton
        icon="image-outline"
        variant="secondary"
        label={t('composer.attachPhoto')}
        disabled={disabled}
        onPress={() => pickImage(setPickedImage)}
        style={styles.button}
      />
      <Sheet
        isVisible={pickedImage !== undefined}
        title={t('composer.photoTitle')}
        onClose={closeSheet}
        footer={
          <Button
            fill
            icon="send"
            label={t('composer.sendPhoto')}
            isLoading={upload.isLoading}
            onPress={() => pickedImage && sendImage(pickedImage)}
          />
        }
      >
        <RemoteImage
          path={pickedImage?.uri}
          label={t('common:photo.label')}
          placeholderIcon="image-outline"
          resizeMode="contain"
          style={styles.preview}
        />
        {upload.isError && <Banner isInset tone="danger" message={getErrorMessage(upload.error)} />}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.control, height: sizes.control },
  preview: { width: '100%', height: 280, backgroundColor: palette.muted },
});
