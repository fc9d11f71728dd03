import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { StoreProvider } from './src/context/StoreProvider';
import { ThemeProvider, useTheme } from './src/context/ThemeProvider';
import { AppNavigator } from './src/navigation/AppNavigator';
import { CrashScreen } from './src/screens/crash/CrashScreen';
import type { Services } from './src/services/Services';
import { layoutStyles } from './src/theme/layout';

function RootView({ children }: PropsWithChildren): ReactNode {
    const { colors, scheme } = useTheme();
    return (
        <GestureHandlerRootView style={[layoutStyles.fill, { backgroundColor: colors.background }]}>
            <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>{children}</SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

export function App({ services }: { services: Services }): ReactNode {
    return (
        <ThemeProvider>
            <RootView>
                <ErrorBoundary FallbackComponent={CrashScreen}>
                    <StoreProvider services={services}>
                        <AppNavigator />
                    </StoreProvider>
                </ErrorBoundary>
            </RootView>
        </ThemeProvider>
    );
}
