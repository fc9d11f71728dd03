import { existsSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import { version } from '../../package.json';
import { IOS_DIRECTORY, listFiles, listTargetNames, loadTarget, readText } from './xcodeProject';

const EXTENSIONS = [
    ['TarnMonitor', 'com.apple.deviceactivity.monitor-extension', 'DeviceActivityMonitor'],
    ['TarnShieldAction', 'com.apple.ManagedSettings.shield-action-service', 'ShieldActionDelegate'],
    [
        'TarnShieldConfiguration',
        'com.apple.ManagedSettingsUI.shield-configuration-service',
        'ShieldConfigurationDataSource',
    ],
];
const EXTENSION_NAMES = EXTENSIONS.map(([name]) => name);
const TARGET_NAMES = ['Tarn', ...EXTENSION_NAMES];
const SHARED_PATHS_BY_SYMBOL = {
    'AppGroup.': 'Shared/AppGroup.swift',
    'Logger.tarn': 'Shared/Logger+Tarn.swift',
    'ManagedSettingsEnforcer(': 'Shared/ManagedSettingsEnforcer.swift',
};
const PLUG_INS_DESTINATION = 13;

const appTarget = loadTarget('Tarn');

test('the project has the app target and three extension targets', () => {
    expect(listTargetNames()).toEqual(TARGET_NAMES);
});

test('the app depends on and embeds every extension', () => {
    expect(appTarget.dependencyNames).toEqual(EXTENSION_NAMES);
    expect(appTarget.embeddedProducts).toEqual(EXTENSION_NAMES.map(name => `${name}.appex`));
});

test('the embed phase precedes the bundling script, which avoids a dependency cycle in Xcode', () => {
    const bundlePhaseIndex = appTarget.phases.findIndex(({ name }) => name === 'Bundle React Native code and images');

    expect(appTarget.phases[bundlePhaseIndex - 1]).toMatchObject({ dstSubfolderSpec: PLUG_INS_DESTINATION });
});

test("the Podfile has the app's deployment target", () => {
    expect(readText('Podfile')).toContain(`platform :ios, '${appTarget.getSetting('IPHONEOS_DEPLOYMENT_TARGET')}'`);
});

describe.each(TARGET_NAMES)('target %s', targetName => {
    const { sourcePaths, resourcePaths } = loadTarget(targetName);
    const ownSourcePaths = listFiles(targetName, /\.(swift|mm)$/);

    test('compiles the sources in its directory and the shared sources that they use', () => {
        const sourceText = ownSourcePaths.map(readText).join('\n');
        const sharedPaths = Object.entries(SHARED_PATHS_BY_SYMBOL)
            .filter(([symbol]) => sourceText.includes(symbol))
            .map(([, sharedPath]) => sharedPath);

        expect([...sourcePaths].sort()).toEqual([...ownSourcePaths, ...sharedPaths].sort());
    });

    test('references no missing file', () => {
        const filePaths = [...sourcePaths, ...resourcePaths];

        expect(filePaths.filter(filePath => !existsSync(path.join(IOS_DIRECTORY, filePath)))).toEqual([]);
    });

    test('bundles its asset catalog and privacy manifest', () => {
        expect(resourcePaths).toEqual(expect.arrayContaining(listFiles(targetName, /\.(xcassets|xcprivacy)$/)));
    });

    test('declares a reason for reading the uptime', () => {
        const manifest = plist.parse(readText(`${targetName}/PrivacyInfo.xcprivacy`));

        expect(manifest.NSPrivacyAccessedAPITypes).toContainEqual({
            NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategorySystemBootTime',
            NSPrivacyAccessedAPITypeReasons: ['35F9.1'],
        });
    });

    describe.each(['Debug', 'Release'])('configuration %s', configurationName => {
        const { entitlements, infoPlist, getSetting } = loadTarget(targetName, configurationName);

        test('targets iPhones from iOS 17.4', () => {
            expect(getSetting('IPHONEOS_DEPLOYMENT_TARGET')).toBe('17.4');
            expect(getSetting('TARGETED_DEVICE_FAMILY')).toBe('1');
        });

        test("has the version of package.json and the app's build number", () => {
            expect(infoPlist.CFBundleShortVersionString).toBe(version);
            expect(infoPlist.CFBundleVersion).toBe(appTarget.getSetting('CURRENT_PROJECT_VERSION'));
        });

        test('has the Family Controls entitlement', () => {
            expect(entitlements['com.apple.developer.family-controls']).toBe(true);
        });

        test("names the app's App Group in its entitlements and its Info.plist", () => {
            const expectedGroup = `group.${appTarget.infoPlist.CFBundleIdentifier}`;

            expect(entitlements['com.apple.security.application-groups']).toEqual([expectedGroup]);
            expect(infoPlist.TarnAppGroup).toBe(expectedGroup);
        });
    });
});

describe.each(EXTENSIONS)('extension %s', (targetName, expectedExtensionPoint, expectedSuperclass) => {
    const { productType, infoPlist, linkedProducts } = loadTarget(targetName);

    test(`is an app extension for ${expectedExtensionPoint}`, () => {
        expect(productType).toBe('com.apple.product-type.app-extension');
        expect(infoPlist.NSExtension.NSExtensionPointIdentifier).toBe(expectedExtensionPoint);
    });

    test(`has a principal class that extends ${expectedSuperclass}`, () => {
        const [moduleName, className] = infoPlist.NSExtension.NSExtensionPrincipalClass.split('.');

        expect(readText(`${moduleName}/${className}.swift`)).toContain(`class ${className}: ${expectedSuperclass} {`);
    });

    test("has a bundle identifier one level below the app's", () => {
        expect(infoPlist.CFBundleIdentifier.replace(/\.\w+$/, '')).toBe(appTarget.infoPlist.CFBundleIdentifier);
    });

    test('links ShieldCore and no pods', () => {
        expect(linkedProducts).toEqual(['ShieldCore']);
    });
});
