import { existsSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { name as componentName } from '../../app.json';
import { IOS_DIRECTORY, listFiles, loadTarget, readText } from './xcodeProject';

const ASSET_CATALOG = path.join(IOS_DIRECTORY, 'Tarn/Images.xcassets');

const { infoPlist, linkedProducts, resourcePaths } = loadTarget('Tarn');
const appDelegateSource = readText('Tarn/AppDelegate.swift');

test('links the pods and ShieldCore', () => {
    expect([...linkedProducts].sort()).toEqual(['ShieldCore', 'libPods-Tarn.a']);
});

test('release builds bundle index.js', () => {
    expect(loadTarget('Tarn', 'Release').getSetting('ENTRY_FILE')).toBe('index.js');
});

test('debug builds bundle dev/index.tsx and request it from Metro', () => {
    expect(loadTarget('Tarn', 'Debug').getSetting('ENTRY_FILE')).toBe('dev/index.tsx');
    expect(appDelegateSource).toMatch(/#if DEBUG\n.*forBundleRoot: "dev\/index"/);
});

test('starts the component named in app.json', () => {
    expect(appDelegateSource).toContain(`withModuleName: "${componentName}"`);
});

test('adopts the scene life cycle', () => {
    expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
        UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'Tarn.SceneDelegate' }],
    });
});

test('bundles and registers every font in src/assets/fonts', () => {
    const expectedPaths = listFiles('../src/assets/fonts', /\.ttf$/).sort();

    expect(resourcePaths.filter(filePath => filePath.endsWith('.ttf')).sort()).toEqual(expectedPaths);
    expect([...infoPlist.UIAppFonts].sort()).toEqual(expectedPaths.map(filePath => path.basename(filePath)));
});

test("the asset catalog has the launch screen's color and image", () => {
    const { UIColorName, UIImageName } = infoPlist.UILaunchScreen;

    expect(existsSync(path.join(ASSET_CATALOG, `${UIColorName}.colorset`))).toBe(true);
    expect(existsSync(path.join(ASSET_CATALOG, `${UIImageName}.imageset`))).toBe(true);
});

test('the App Store icon is 1024 pixels square without an alpha channel', async () => {
    const metadata = await sharp(path.join(ASSET_CATALOG, 'AppIcon.appiconset/default.png')).metadata();

    expect(metadata).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});

test('allows cleartext HTTP on the local network only', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true });
});
