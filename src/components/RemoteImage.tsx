import { useEffect, useState } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '../services';
import { selectIsOnline, useAppSelector } from '../store';
import { palette, radii } from '../theme';
import { Icon, type IconName } from './Icon';

interface RemoteImageProps {
  /** A server-relative path (`/media/…`) or a complete URI. */
  path: string | null | undefined;
  /** Width and height; omit it to size the image through `style`. */
  size?: number;
  /** Accessibility label; omit it for a decorative image. */
  label?: string;
  placeholderIcon?: IconName;
  resizeMode?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
}

export function RemoteImage({
  path,
  size,
  label,
  placeholderIcon = 'ice-cream-outline',
  resizeMode = 'cover',
  style,
}: RemoteImageProps) {
  const { apiUrl } = useServices().config;
  const isOnline = useAppSelector(selectIsOnline);
  const [failedUri, setFailedUri] = useState<string>();
  const uri = path?.startsWith('/') ? apiUrl + path : path;

  useEffect(() => setFailedUri(undefined), [isOnline]);

  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      style={[styles.frame, { width: size, height: size }, style]}
    >
      {uri && uri !== failedUri ? (
        <Image
          aria-hidden
          source={{ uri }}
          resizeMode={resizeMode}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon
          name={placeholderIcon}
          size={Math.min((size ?? 80) * 0.45, 40)}
          color="accentOutline"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: palette.accentTintStrong,
  },
});
