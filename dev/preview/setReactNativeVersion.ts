import { Platform } from 'react-native';

// Below 0.87, gifted-charts imports a native gradient package, which throws in a browser.
Platform.constants.reactNativeVersion.minor = 87;
