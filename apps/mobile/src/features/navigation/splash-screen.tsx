import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import logo from '../../../assets/logo.png';
import { LIGHT_COLORS } from '../../ui/theme';

/** Continues the native splash screen while the databases open. */
export function SplashScreen(): ReactNode {
  return (
    <View aria-hidden style={styles.screen}>
      <Image source={logo} fadeDuration={0} style={styles.logo} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: LIGHT_COLORS.hero,
  },
  logo: { width: 120, height: 120 },
});
