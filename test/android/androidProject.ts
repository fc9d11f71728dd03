import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
export const RESOURCE_DIRECTORY = 'android/app/src/main/res';
export const APP_SOURCE_DIRECTORY = 'android/app/src/main/java/com/tarnapp';
export const CORE_SOURCE_DIRECTORY = 'android/shield-core/src/main/kotlin/com/tarnapp/core';

export function readText(filePath) {
    return readFileSync(path.join(PROJECT_DIRECTORY, filePath), 'utf8');
}

export function listFiles(directory, extension) {
    return readdirSync(path.join(PROJECT_DIRECTORY, directory), { recursive: true })
        .filter(filePath => filePath.endsWith(extension))
        .map(filePath => path.join(directory, filePath));
}

/** The Kotlin files under `directory`, concatenated. */
export function readKotlinSources(directory) {
    return listFiles(directory, '.kt').map(readText).join('\n');
}

/** The capture groups of each match, joined with `separator`. */
export function listMatches(text, pattern, separator = '/') {
    return Array.from(text.matchAll(pattern), ([, ...groups]) => groups.join(separator));
}

/** Every element becomes an array, and attribute names lose their namespace prefix. */
export function parseXmlFile(filePath) {
    const parser = new XMLParser({
        ignoreAttributes: false,
        attributeNamePrefix: '',
        removeNSPrefix: true,
        isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
    });
    return parser.parse(readText(filePath));
}
