import { StyleSheet, View } from 'react-native';

import { getInitial } from '../domain/text';
import { palette, radii } from '../theme';
import { ChannelBadge, type ChannelName } from './ChannelBadge';
import { RemoteImage } from './RemoteImage';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  imagePath?: string | null;
  channel?: ChannelName | null;
  size?: number;
}

export function Avatar({ name, imagePath, channel, size = 44 }: AvatarProps) {
  return (
    <View style={[styles.avatar, { width: size, height: size }]}>
      {imagePath ? (
        <RemoteImage path={imagePath} size={size} style={styles.image} />
      ) : (
        <Text aria-hidden variant="row" color="accentText" allowFontScaling={false}>
          {getInitial(name)}
        </Text>
      )}
      {channel && (
        <View style={styles.channel}>
          <ChannelBadge channel={channel} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: palette.accentTintStrong,
  },
  image: { borderRadius: radii.round },
  channel: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: palette.card,
  },
});
