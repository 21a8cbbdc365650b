import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { channelPalette, radii } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export type ChannelName = keyof typeof channelPalette;

export function ChannelBadge({ channel, size = 20 }: { channel: ChannelName; size?: number }) {
  const { t } = useTranslation();
  const { fill, glyph } = channelPalette[channel];

  return (
    <View
      accessible
      role="img"
      aria-label={t(`channel.${channel}`)}
      style={[styles.badge, { width: size, height: size, backgroundColor: fill }]}
    >
      {channel === 'naver' ? (
        <Text
          aria-hidden
          allowFontScaling={false}
          style={[styles.initial, { color: glyph, fontSize: size * 0.55, lineHeight: size }]}
        >
          N
        </Text>
      ) : (
        <Icon
          name={channel === 'kakao' ? 'chatbubble' : 'logo-instagram'}
          size={Math.round(size * 0.6)}
          style={{ color: glyph }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  initial: { fontWeight: '900' },
});
