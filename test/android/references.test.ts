import path from 'node:path';
import { XMLValidator } from 'fast-xml-parser';
import { COLORS } from '../../src/theme/colors';
import {
    APP_SOURCE_DIRECTORY,
    CORE_SOURCE_DIRECTORY,
    listFiles,
    listMatches,
    MANIFEST_PATH,
    parseXmlFile,
    readKotlinSources,
    readText,
    RESOURCE_DIRECTORY,
} from './androidProject';

const resourcePaths = listFiles(RESOURCE_DIRECTORY, '.xml');
const xmlPaths = [MANIFEST_PATH, ...resourcePaths];
const xmlSource = xmlPaths.map(readText).join('\n');
const appSource = readKotlinSources(APP_SOURCE_DIRECTORY);

/** Returns names in the form `type/name`. */
function listDefinedResources(filePath) {
    const [directoryType] = path.basename(path.dirname(filePath)).split('-');
    if (directoryType === 'values') {
        return listMatches(readText(filePath), /<(bool|color|dimen|string|style) name="(\w+)"/g);
    }
    return [
        `${directoryType}/${path.basename(filePath, '.xml')}`,
        ...listMatches(readText(filePath), /@\+(id)\/(\w+)/g),
    ];
}

function listPublicDeclarations(filePath) {
    const source = readText(filePath);
    const [packageName] = listMatches(source, /^package (\S+)/gm);
    const pattern = /^(?:const |data |enum |sealed )?(?:class|interface|fun|val) (?:\w+\.)?(\w+)/gm;
    return listMatches(source, pattern).map(name => `${packageName}.${name}`);
}

function expectSubset(values, allowedValues) {
    expect(values).not.toEqual([]);
    expect(values.filter(value => !allowedValues.includes(value))).toEqual([]);
}

describe('resources', () => {
    const definedResources = resourcePaths.filter(file => !file.includes('-night')).flatMap(listDefinedResources);
    const referencedResources = [
        // Names that start with abc_ belong to AppCompat.
        ...listMatches(xmlSource, /@(\w+)\/(?!abc_)(\w+)/g),
        ...listMatches(appSource, /\bR\.(\w+)\.(\w+)/g),
        ...listMatches(readText('src/native/deviceReminders.ts'), /smallIcon: '(\w+)'/g).map(
            name => `drawable/${name}`,
        ),
    ];

    test('every XML file is well-formed', () => {
        expect(xmlPaths.filter(filePath => XMLValidator.validate(readText(filePath)) !== true)).toEqual([]);
    });

    test('every referenced resource is defined', () => {
        expectSubset(referencedResources, definedResources);
    });

    test('every defined resource is referenced', () => {
        expectSubset(definedResources, referencedResources);
    });

    test.each(['bools.xml', 'colors.xml', 'landscape_colors.xml'])('%s has the same names in both themes', fileName => {
        const lightNames = listDefinedResources(`${RESOURCE_DIRECTORY}/values/${fileName}`);

        expect(listDefinedResources(`${RESOURCE_DIRECTORY}/values-night/${fileName}`)).toEqual(lightNames);
    });

    test.each([
        ['values', 'light'],
        ['values-night', 'dark'],
    ])('the colors in %s equal those of the %s theme', (directoryName, themeName) => {
        const [{ color: colors }] = parseXmlFile(`${RESOURCE_DIRECTORY}/${directoryName}/colors.xml`).resources;
        const themeEntries = colors
            .filter(color => !color.name.startsWith('pressed'))
            .map(color => [color.name.replace(/_(\w)/g, (_match, letter) => letter.toUpperCase()), color['#text']]);

        expect(COLORS[themeName]).toMatchObject(Object.fromEntries(themeEntries));
    });
});

describe('Kotlin', () => {
    const sourcePaths = [...listFiles(APP_SOURCE_DIRECTORY, '.kt'), ...listFiles(CORE_SOURCE_DIRECTORY, '.kt')];
    const declarations = sourcePaths.flatMap(listPublicDeclarations);

    test('every import from this project is a public declaration', () => {
        // The build generates R and the specs.
        expectSubset(listMatches(appSource, /^import (com\.tarnapp\.(?!R$|specs\.).+)/gm), declarations);
    });

    test('every class in the manifest is declared', () => {
        const relativeNames = listMatches(readText(MANIFEST_PATH), /android:name="(\.[\w.]+)"/g);

        expectSubset(
            relativeNames.map(name => `com.tarnapp${name}`),
            declarations,
        );
    });

    test('every findViewById result has the type of its layout element', () => {
        const typedLookups = listMatches(
            appSource,
            /: (?!View\b)(\w+) (?:= \w+\.|by lazy \{ )findViewById\(R\.id\.(\w+)/g,
        );

        expectSubset(typedLookups, listMatches(xmlSource, /<(?:[\w.]+\.)?(\w+)\s[^<>]*"@\+id\/(\w+)"/g));
    });

    test('every font is a file in src/assets/fonts', () => {
        const fileNames = listFiles('src/assets/fonts', '.ttf').map(filePath => path.basename(filePath));

        expectSubset(listMatches(appSource, /"fonts\/(.+?)"/g), fileNames);
    });
});
