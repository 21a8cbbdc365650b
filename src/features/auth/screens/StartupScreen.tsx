import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NETWORK_ERROR } from '../../../api/errors';
import { Button } from '../../../components/Button';
import { ErrorState } from '../../../components/ErrorState';
import { Logo } from '../../../components/Logo';
import {
  selectIsOnline,
  selectSessionStatus,
  syncNow,
  useAppDispatch,
  useAppSelector,
} from '../../../store';
import { palette, spacing } from '../../../theme';
import { useSignOut } from '../hooks/useSignOut';

/** Continues the launch screen while the session is restored and the shop is first loaded. */
export function StartupScreen() {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const isLoadingShop = useAppSelector(selectSessionStatus) === 'loadingShop';
  const isOnline = useAppSelector(selectIsOnline);
  const requestSignOut = useSignOut();

  if (isLoadingShop && !isOnline) {
    return (
      <View style={[styles.screen, { paddingBottom: insets.bottom + spacing.lg }]}>
        <ErrorState error={{ code: NETWORK_ERROR }} onRetry={() => dispatch(syncNow())} />
        <Button variant="link" label={t('signOut.action')} onPress={requestSignOut} />
      </View>
    );
  }

  return (
    <View style={styles.screen}>
      <Logo size={96} />
      <ActivityIndicator animating={isLoadingShop} color={palette.accent} style={styles.spinner} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.card,
  },
  spinner: { position: 'absolute', bottom: '30%' },
});
