import { name as appName } from '../../app.json';
import {
    APP_SOURCE_DIRECTORY,
    listMatches,
    MANIFEST_PATH,
    parseXmlFile,
    readText,
    RESOURCE_DIRECTORY,
} from './androidProject';

describe('manifest', () => {
    const [manifest] = parseXmlFile(MANIFEST_PATH).manifest;
    const [application] = manifest.application;

    test('requests only the expected permissions', () => {
        const permissions = manifest['uses-permission'].filter(permission => permission.node !== 'remove');

        expect(permissions.map(permission => permission.name)).toEqual([
            'android.permission.INTERNET',
            'android.permission.PACKAGE_USAGE_STATS',
            'android.permission.QUERY_ADVANCED_PROTECTION_MODE',
        ]);
    });

    test('keeps only the expected permissions of react-native-notify-kit', () => {
        const libraryPath = 'node_modules/react-native-notify-kit/android/src/main/AndroidManifest.xml';
        const libraryNames = parseXmlFile(libraryPath).manifest[0]['uses-permission'].map(({ name }) => name);
        const removedNames = manifest['uses-permission']
            .filter(({ node }) => node === 'remove')
            .map(({ name }) => name);

        expect(libraryNames.filter(name => !removedNames.includes(name)).sort()).toEqual([
            'android.permission.ACCESS_NETWORK_STATE',
            'android.permission.INTERNET',
            'android.permission.POST_NOTIFICATIONS',
            'android.permission.RECEIVE_BOOT_COMPLETED',
            'android.permission.VIBRATE',
            'android.permission.WAKE_LOCK',
        ]);
    });

    test('disables backup', () => {
        expect(application).toMatchObject({ allowBackup: 'false', dataExtractionRules: '@xml/data_extraction_rules' });
    });

    test('takes usesCleartextTraffic from the placeholder that is false in release builds', () => {
        expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
    });

    test('omits enableOnBackInvokedCallback, which bypasses BackHandler on API 33 to 35', () => {
        expect(readText(MANIFEST_PATH)).not.toContain('enableOnBackInvokedCallback');
    });

    test('exports only MainActivity', () => {
        const components = [...application.activity, ...application.service];

        expect(components.filter(({ exported }) => exported !== 'false')).toMatchObject([{ name: '.MainActivity' }]);
    });

    test('lets only the system bind the service', () => {
        expect(application.service).toMatchObject([{ permission: 'android.permission.BIND_ACCESSIBILITY_SERVICE' }]);
    });
});

describe('accessibility service', () => {
    const [service] = parseXmlFile(`${RESOURCE_DIRECTORY}/xml/shield_service.xml`)['accessibility-service'];

    test('receives window and content events without delay', () => {
        expect(service).toMatchObject({
            accessibilityEventTypes: 'typeWindowStateChanged|typeWindowsChanged|typeWindowContentChanged',
            notificationTimeout: '0',
        });
    });

    test('has no package filter', () => {
        expect(service).not.toHaveProperty('packageNames');
    });

    test('can list windows', () => {
        expect(service).toMatchObject({
            accessibilityFlags: 'flagRetrieveInteractiveWindows',
            canRetrieveWindowContent: 'true',
        });
    });

    test('is not declared as an accessibility tool', () => {
        expect(service.isAccessibilityTool).toBe('false');
    });
});

describe('build', () => {
    const appBuildScript = readText('android/app/build.gradle');

    test('release builds bundle index.js', () => {
        expect(appBuildScript).toContain('entryFile = file("../../index.js")');
    });

    test('debug builds load dev/index', () => {
        expect(readText(`${APP_SOURCE_DIRECTORY}/MainApplication.kt`)).toContain('jsMainModulePath = "dev/index"');
    });

    test('MainActivity renders the component named in app.json', () => {
        expect(readText(`${APP_SOURCE_DIRECTORY}/MainActivity.kt`)).toContain(
            `getMainComponentName(): String = "${appName}"`,
        );
    });

    test('only the debug build type uses the debug key', () => {
        expect(listMatches(appBuildScript, /(\w+) \{[^{}]*signingConfigs\.debug/g)).toEqual(['debug']);
    });

    test('shield-core is tested with the Kotlin version of the app', () => {
        const [kotlinVersion] = listMatches(readText('android/build.gradle'), /kotlinVersion = "(.+)"/g);

        expect(readText('android/shield-core/settings.gradle')).toContain(`kotlinVersion = "${kotlinVersion}"`);
    });
});
