import type {ReactNode} from 'react';
import {StatusBar, StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {ThemeProvider} from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {ThemeNameContext} from '@hooks/useColors';
import {PAPER_THEMES} from '@styles/themes';

export function PlatformProviders({children}: {children: ReactNode}) {
  const themeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider theme={PAPER_THEMES[themeName]}>
            <StatusBar
              barStyle={themeName === 'dark' ? 'light-content' : 'dark-content'}
            />
            <ThemeNameContext value={themeName}>{children}</ThemeNameContext>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
