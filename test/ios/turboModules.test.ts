import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { codegenConfig } from '../../package.json';
import { SHIELD_ERROR_CODES } from '../../src/services/ShieldController';
import { IOS_DIRECTORY, listFiles, listMatches, readText } from './xcodeProject';

const CORE_DIRECTORY = 'ShieldCore/Sources/ShieldCore';
const RAW_VALUE_PATTERN = /case \w+ = "(\w+)"/g;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tarn-ios-codegen-'));
let generatedHeader;

beforeAll(() => {
    const scriptPath = require.resolve('react-native/scripts/generate-codegen-artifacts.js');
    execFileSync(process.execPath, [scriptPath, '-p', path.dirname(IOS_DIRECTORY), '-t', 'ios', '-o', outputDirectory]);
    const headerPath = `build/generated/ios/ReactCodegen/${codegenConfig.name}/${codegenConfig.name}.h`;
    generatedHeader = readFileSync(path.join(outputDirectory, headerPath), 'utf8');
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

/** The selector, parameter types and parameter names of each promise method, without whitespace. */
function listSignatures(objectiveCSource) {
    return listMatches(objectiveCSource, /^- \(void\)([^;{]+)/gm).map(signature => signature.replace(/\s/g, ''));
}

function listSentSelectors(objectiveCSource, className) {
    const messages = listMatches(objectiveCSource, new RegExp(`\\[${className} ([^;]+)\\];`, 'g'));
    return messages.map(message => listMatches(message, /(\w+:)/g).join(''));
}

/** With an unlabeled first parameter, Swift derives the selector from the name and the other labels. */
function listExportedSelectors(swiftSource) {
    const declarations = swiftSource.matchAll(/@objc public static func (\w+)\(\s*_ \w+:([^)]+)\)/g);
    return Array.from(declarations, ([, name, labels]) => `${name}:${listMatches(labels, /(\w+:)/g).join('')}`);
}

function listSpecFields(specSource, typeName) {
    const [typeBody] = listMatches(specSource, new RegExp(`type ${typeName} = \\{([^}]+)\\}`, 'g'));
    return listMatches(typeBody, /^ +(\w+)\??:/gm);
}

describe.each([
    ['TarnShield', 'Tarn/Shield', 'ShieldBridge', ['NativeAppSelection', 'NativeActiveUnlock']],
    ['TarnBilling', 'Tarn/Billing', 'BillingBridge', ['NativeProduct', 'NativePurchase']],
])('module %s', (moduleName, directory, bridgeName, resultTypeNames) => {
    const adapterName = codegenConfig.ios.modulesProvider[moduleName];
    const adapterSource = readText(`${directory}/${adapterName}.mm`);

    test('the adapter adopts the generated protocol and returns the generated JSI class', () => {
        expect(adapterSource).toContain(`@interface ${adapterName} : NSObject <Native${moduleName}Spec>`);
        expect(adapterSource).toContain(`std::make_shared<facebook::react::Native${moduleName}SpecJSI>(params)`);
    });

    test("the adapter's signatures equal those of the generated protocol", () => {
        const protocolPattern = new RegExp(`@protocol Native${moduleName}Spec (.+?)@end`, 'gs');
        const [protocolSource] = listMatches(generatedHeader, protocolPattern);
        const expectedSignatures = listSignatures(protocolSource);

        expect(expectedSignatures).not.toHaveLength(0);
        expect(listSignatures(adapterSource)).toEqual(expectedSignatures);
    });

    test('each adapter method forwards to the Swift method of the same name', () => {
        const getMethodName = selector => selector.split(':')[0];

        expect(listSentSelectors(adapterSource, bridgeName).map(getMethodName)).toEqual(
            listSignatures(adapterSource).map(getMethodName),
        );
    });

    test('the Swift class exports exactly the selectors that the adapter sends', () => {
        const bridgeSource = readText(`${directory}/${bridgeName}.swift`);

        expect(listExportedSelectors(bridgeSource)).toEqual(listSentSelectors(adapterSource, bridgeName));
    });

    test("the dictionary keys in Swift equal the fields of the module's result types", () => {
        const specSource = readText(`../src/native/specs/Native${moduleName}.ts`);
        const expectedKeys = resultTypeNames.flatMap(typeName => listSpecFields(specSource, typeName));
        const swiftSources = listFiles(directory, /\.swift$/).map(readText);

        const keys = swiftSources.flatMap(source => listMatches(source, /"(\w+)"(?::|\] =)/g));

        expect(new Set(keys)).toEqual(new Set(expectedKeys));
    });
});

test('ShieldError has the codes that TypeScript handles', () => {
    const errorCodes = listMatches(readText(`${CORE_DIRECTORY}/Model/ShieldError.swift`), RAW_VALUE_PATTERN);

    expect(new Set(errorCodes)).toEqual(new Set(SHIELD_ERROR_CODES));
});

test('BillingError has the codes that NativeTarnBilling documents', () => {
    const [codeList] = listMatches(readText('../src/native/specs/NativeTarnBilling.ts'), /`code` is (.+)/g);

    expect(listMatches(readText('Tarn/Billing/BillingError.swift'), RAW_VALUE_PATTERN)).toEqual(
        listMatches(codeList, /`(\w+)`/g),
    );
});
