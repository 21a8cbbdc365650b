import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useUploadPickedImageMutation } from '../../api/uploads';
import { usePickImage } from '../../hooks/usePickImage';
import type { PickedImage } from '../../services';
import { palette, radii, shadows, spacing } from '../../theme';
import { Icon } from '../Icon';
import { RemoteImage } from '../RemoteImage';
import { showErrorToast } from '../Toast';
import { Touchable } from '../Touchable';
import { FieldMessage } from './FieldFrame';
import { useFormField } from './useFormField';

interface PhotoFieldProps {
  label: string;
  size: number;
}

/** Uploads a picked photo into the form's `photoId` and `photoUrl` values. */
export function PhotoField({ label, size }: PhotoFieldProps) {
  const { t } = useTranslation();
  const { setValues } = useFormikContext<object>();
  const { value: photoUrl } = useFormField<string | null>('photoUrl');
  const { error } = useFormField('photoId');
  const pickImage = usePickImage();
  const [uploadImage, { isLoading, originalArgs: pickedImage }] = useUploadPickedImageMutation();

  const setPhoto = (id: string | null, url: string | null) =>
    setValues(values => ({ ...values, photoId: id, photoUrl: url }));

  const handlePick = (image: PickedImage) =>
    uploadImage(image)
      .unwrap()
      .then(({ id, url }) => setPhoto(id, url), showErrorToast);

  const removeAction = {
    label: t('photo.remove'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => setPhoto(null, null),
  } as const;

  return (
    <View style={{ width: size }}>
      <Touchable
        aria-label={label}
        aria-busy={isLoading}
        disabled={isLoading}
        onPress={() => pickImage(handlePick, photoUrl ? [removeAction] : [])}
      >
        <RemoteImage
          path={isLoading ? pickedImage?.uri : photoUrl}
          size={size}
          placeholderIcon="image-outline"
          style={styles.photo}
        />
        <View style={styles.cameraBadge}>
          {isLoading ? (
            <ActivityIndicator color={palette.accent} />
          ) : (
            <Icon name="camera-outline" size={18} />
          )}
        </View>
      </Touchable>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: radii.md },
  cameraBadge: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: palette.card,
    ...shadows.card,
  },
});
