import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from '@bacons/xcode/json';
import plist from 'plist';

export const IOS_DIRECTORY = path.resolve(__dirname, '../../ios');

/** Every path in this module is relative to `IOS_DIRECTORY`. */
export function readText(filePath) {
    return readFileSync(path.join(IOS_DIRECTORY, filePath), 'utf8');
}

export function listFiles(directory, pattern) {
    return readdirSync(path.join(IOS_DIRECTORY, directory), { recursive: true })
        .filter(filePath => pattern.test(filePath))
        .map(filePath => path.join(directory, filePath));
}

export function listMatches(text, pattern) {
    return Array.from(text.matchAll(pattern), match => match[1]);
}

const { objects, rootObject } = parse(readText('Tarn.xcodeproj/project.pbxproj'));
const project = objects[rootObject];

function listPathEntries(id, parentPath) {
    const objectPath = path.join(parentPath, objects[id].path ?? '');
    return objects[id].children?.flatMap(childId => listPathEntries(childId, objectPath)) ?? [[id, objectPath]];
}

const pathsById = new Map(listPathEntries(project.mainGroup, ''));

function getOwnSettings(owner, configurationName) {
    const configurations = objects[owner.buildConfigurationList].buildConfigurations.map(id => objects[id]);
    return configurations.find(({ name }) => name === configurationName).buildSettings;
}

export function listTargetNames() {
    return project.targets.map(id => objects[id].name);
}

/** Resolves a target's object ids to names and paths, and its build settings as Xcode layers them. */
export function loadTarget(targetName, configurationName = 'Release') {
    const target = project.targets.map(id => objects[id]).find(({ name }) => name === targetName);
    const settings = {
        PRODUCT_MODULE_NAME: '$(PRODUCT_NAME)',
        TARGET_NAME: targetName,
        ...getOwnSettings(project, configurationName),
        ...getOwnSettings(target, configurationName),
    };
    const expandSettings = text =>
        text.replace(/\$\((\w+)\)/g, (reference, name) => (name in settings ? getSetting(name) : reference));
    const getSetting = name => expandSettings(settings[name].toString());
    const readPlist = settingName => plist.parse(expandSettings(readText(getSetting(settingName))));

    const phases = target.buildPhases.map(id => objects[id]);
    const listPhaseFiles = phaseType =>
        phases
            .filter(({ isa }) => isa === phaseType)
            .flatMap(({ files }) => files.map(id => objects[id]))
            .map(({ fileRef, productRef }) => (productRef ? objects[productRef].productName : pathsById.get(fileRef)));

    return {
        productType: target.productType,
        dependencyNames: target.dependencies.map(id => objects[objects[id].target].name),
        phases,
        sourcePaths: listPhaseFiles('PBXSourcesBuildPhase'),
        resourcePaths: listPhaseFiles('PBXResourcesBuildPhase'),
        linkedProducts: listPhaseFiles('PBXFrameworksBuildPhase'),
        embeddedProducts: listPhaseFiles('PBXCopyFilesBuildPhase'),
        infoPlist: readPlist('INFOPLIST_FILE'),
        entitlements: readPlist('CODE_SIGN_ENTITLEMENTS'),
        getSetting,
    };
}
