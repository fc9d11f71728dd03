import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { codegenConfig } from '../../package.json';
import {
    APP_SOURCE_DIRECTORY,
    CORE_SOURCE_DIRECTORY,
    listMatches,
    PROJECT_DIRECTORY,
    readKotlinSources,
    readText,
} from './androidProject';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tarn-android-codegen-'));

beforeAll(() => {
    const scriptPath = require.resolve('react-native/scripts/generate-codegen-artifacts.js');
    execFileSync(process.execPath, [scriptPath, '-p', PROJECT_DIRECTORY, '-t', 'android', '-o', outputDirectory]);
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

function readGeneratedSpec(moduleName) {
    const filePaths = readdirSync(outputDirectory, { recursive: true });
    const specPath = filePaths.find(filePath => filePath.endsWith(`Native${moduleName}Spec.java`));
    return readFileSync(path.join(outputDirectory, specPath), 'utf8');
}

/** `pickApps(@Nullable String tokens, double count)` becomes `pickApps(tokens: String?, count: Double)`. */
function convertToKotlinSignature(javaSignature) {
    return javaSignature.replace(
        /(@Nullable )?(\w+) (\w+)/g,
        (_parameter, nullable, type, name) => `${name}: ${type[0].toUpperCase()}${type.slice(1)}${nullable ? '?' : ''}`,
    );
}

function readTypeScriptSpec(moduleName) {
    return readText(`src/native/specs/Native${moduleName}.ts`);
}

function readTypeBody(moduleName, typeName) {
    return listMatches(readTypeScriptSpec(moduleName), new RegExp(`type ${typeName} = \\{([^}]+)\\}`, 'g'))[0];
}

function readModuleSource(moduleName) {
    return readText(`${APP_SOURCE_DIRECTORY}/modules/${moduleName}Module.kt`);
}

function readFunctionBody(moduleName, functionName) {
    return listMatches(readModuleSource(moduleName), new RegExp(`^private fun ${functionName}\\((.+?)^}`, 'gms'))[0];
}

describe.each(['TarnShield', 'TarnBilling'])('module %s', moduleName => {
    test('overrides exactly the methods of the generated spec', () => {
        const expectedSignatures = listMatches(readGeneratedSpec(moduleName), /public abstract void (.+);/g);
        const signatures = listMatches(readModuleSource(moduleName), /override fun (.+Promise\)) \{/g);

        expect(signatures).not.toEqual([]);
        expect(signatures.sort()).toEqual(expectedSignatures.map(convertToKotlinSignature).sort());
    });

    test('imports the spec from the package in codegenConfig', () => {
        const expectedImport = `import ${codegenConfig.android.javaPackageName}.Native${moduleName}Spec`;

        expect(readModuleSource(moduleName)).toContain(expectedImport);
    });

    test('is provided by TarnPackage', () => {
        const packageSource = readText(`${APP_SOURCE_DIRECTORY}/modules/TarnPackage.kt`);

        expect(packageSource).toContain(`Native${moduleName}Spec.NAME -> ${moduleName}Module(reactContext)`);
    });
});

test.each([
    ['createAppSelectionMap', 'NativeAppSelection', 'TarnShield'],
    ['createActiveUnlockMap', 'NativeActiveUnlock', 'TarnShield'],
    ['createProductMap', 'NativeProduct', 'TarnBilling'],
    ['createPurchaseMap', 'NativePurchase', 'TarnBilling'],
])('%s writes the required fields of %s', (functionName, typeName, moduleName) => {
    const expectedFields = listMatches(readTypeBody(moduleName, typeName), /^ +(\w+):/gm);

    expect(listMatches(readFunctionBody(moduleName, functionName), /put\w+\("(\w+)"/g)).toEqual(expectedFields);
});

test('parseShieldSummary reads every field of NativeShieldSummary', () => {
    const expectedFields = listMatches(readTypeBody('TarnShield', 'NativeShieldSummary'), /^ +(\w+)\??:/gm);
    const functionBody = readFunctionBody('TarnShield', 'parseShieldSummary');

    expect(listMatches(functionBody, /get\w+\("(\w+)"/g)).toEqual(expectedFields);
});

test.each(['ErrorCode', 'PermissionStatus', 'PurchaseOutcome'])('the specs document each %s value', enumName => {
    const kotlinSource = readKotlinSources(CORE_SOURCE_DIRECTORY) + readKotlinSources(APP_SOURCE_DIRECTORY);
    const [enumBody] = listMatches(kotlinSource, new RegExp(`enum class ${enumName} \\{([^}]+)\\}`, 'g'));
    const specSource = readTypeScriptSpec('TarnShield') + readTypeScriptSpec('TarnBilling');

    expect(listMatches(specSource, /`(\w+)`/g)).toEqual(expect.arrayContaining(enumBody.toLowerCase().match(/\w+/g)));
});
