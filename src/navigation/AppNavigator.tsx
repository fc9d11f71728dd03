import { DarkTheme, DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import { useAppState, useAppStore } from '../context/StoreProvider';
import { useTheme } from '../context/ThemeProvider';
import { AppsScreen } from '../screens/apps/AppsScreen';
import { EmergencyScreen } from '../screens/emergency/EmergencyScreen';
import { GoalScreen } from '../screens/goal/GoalScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LimitsScreen } from '../screens/limits/LimitsScreen';
import { ConsentScreen } from '../screens/onboarding/ConsentScreen';
import { IntroScreen } from '../screens/onboarding/IntroScreen';
import { PermissionScreen } from '../screens/onboarding/PermissionScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
import { ReflectionScreen } from '../screens/reflection/ReflectionScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StatsScreen } from '../screens/stats/StatsScreen';
import { UnlockedScreen } from '../screens/unlocked/UnlockedScreen';
import { DURATIONS_MS } from '../theme/layout';
import type { RouteParameters } from '../types/routes';
import { GateRedirect } from './GateRedirect';
import { getInitialRoutes } from './getInitialRoutes';

const Stack = createNativeStackNavigator<RouteParameters>();

// From iOS 26 the back swipe covers the whole screen by default, where it competes with the charts and the stepper.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
const GATE_OPTIONS = { animation: 'fade', animationDuration: DURATIONS_MS.short } as const;

export function AppNavigator(): ReactNode {
    const store = useAppStore();
    const { colors, scheme } = useTheme();
    const navigation = useNavigationContainerRef<RouteParameters>();
    const onboardingDone = useAppState(state => state.records.settings.onboardingDone);
    const [initialState] = useState(() => ({ routes: getInitialRoutes(store.getState()).map(name => ({ name })) }));
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

    return (
        <NavigationContainer ref={navigation} initialState={initialState} theme={theme}>
            <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
                {onboardingDone ? (
                    <>
                        <Stack.Screen name="Home" component={HomeScreen} />
                        <Stack.Screen name="Reflection" component={ReflectionScreen} options={GATE_OPTIONS} />
                        <Stack.Screen name="Unlocked" component={UnlockedScreen} options={GATE_OPTIONS} />
                        <Stack.Screen name="Emergency" component={EmergencyScreen} />
                        <Stack.Screen name="Stats" component={StatsScreen} />
                        <Stack.Screen name="Settings" component={SettingsScreen} />
                        <Stack.Screen name="Privacy" component={PrivacyScreen} />
                    </>
                ) : (
                    <>
                        <Stack.Screen name="Intro" component={IntroScreen} />
                        <Stack.Screen name="Consent" component={ConsentScreen} />
                    </>
                )}
                {/* A new key removes these screens from the stack when set-up ends or starts again. */}
                <Stack.Group navigationKey={onboardingDone ? 'editing' : 'setup'}>
                    <Stack.Screen name="Permission" component={PermissionScreen} />
                    <Stack.Screen name="Goal" component={GoalScreen} />
                    <Stack.Screen name="Apps" component={AppsScreen} />
                    <Stack.Screen name="Limits" component={LimitsScreen} />
                    <Stack.Screen name="Paywall" component={PaywallScreen} />
                </Stack.Group>
            </Stack.Navigator>
            <GateRedirect navigation={navigation} />
        </NavigationContainer>
    );
}
