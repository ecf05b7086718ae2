import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {parse as parsePlist} from 'plist';
import sharp from 'sharp';
import xcode from 'xcode';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const ANDROID_SOURCE_SET = 'android/app/src/main';
const IOS_ASSET_CATALOG = 'ios/Lanecall/Images.xcassets';

function resolvePath(...segments) {
    return path.join(PROJECT_DIRECTORY, ...segments);
}

function readText(...segments) {
    return readFileSync(resolvePath(...segments), 'utf8');
}

function listFiles(directory, pattern) {
    return readdirSync(resolvePath(directory), {recursive: true})
        .filter((file) => pattern.test(file))
        .sort();
}

const appConfig = JSON.parse(readText('app.json'));
const fontFiles = listFiles('assets/fonts', /\.ttf$/);

test('the version in package.json is valid for both stores', () => {
    expect(JSON.parse(readText('package.json')).version).toMatch(/^\d{1,3}\.\d{1,3}\.\d{1,3}$/);
});

test('feedUrl uses HTTPS, which release builds require', () => {
    expect(new URL(appConfig.feedUrl).protocol).toBe('https:');
});

describe('iOS project', () => {
    const project = xcode.project(resolvePath('ios/Lanecall.xcodeproj/project.pbxproj')).parseSync();
    const target = project.getFirstTarget();
    const resourceNames = project.pbxResourcesBuildPhaseObj(target.uuid).files.map(({comment}) => comment.replace(' in Resources', ''));
    const infoPlist = parsePlist(readText('ios/Lanecall/Info.plist'));
    const privacyManifest = parsePlist(readText('ios/Lanecall/PrivacyInfo.xcprivacy'));
    const appDelegate = readText('ios/Lanecall/AppDelegate.swift');

    test.each(['project.pbxproj', 'xcshareddata/xcschemes/Lanecall.xcscheme'])('%s refers only to defined objects', (file) => {
        const definedIds = Object.values(project.hash.project.objects).flatMap(Object.keys);

        expect(definedIds).toEqual(expect.arrayContaining(readText('ios/Lanecall.xcodeproj', file).match(/\b[0-9A-F]{24}\b/g)));
    });

    test('registers every font', () => {
        expect(infoPlist.UIAppFonts).toEqual(fontFiles);
    });

    test('copies every font and the privacy manifest into the app', () => {
        expect(resourceNames).toEqual(expect.arrayContaining([...fontFiles, 'PrivacyInfo.xcprivacy']));
    });

    test('sets the version from package.json in its last build phase', () => {
        const {value: phaseId} = target.firstTarget.buildPhases.at(-1);

        expect(project.hash.project.objects.PBXShellScriptBuildPhase[phaseId].shellScript).toContain('set-version.sh');
    });

    test('names a scene delegate that exists', () => {
        const [{UISceneDelegateClassName}] = infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;

        expect(appDelegate).toContain(`class ${UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '')}:`);
    });

    test('starts the component that the entry points register', () => {
        expect(appDelegate).toContain(`withModuleName: "${appConfig.name}"`);
    });

    test('loads dev/index.js in debug builds', () => {
        expect(appDelegate).toContain('forBundleRoot: "dev/index"');
    });

    test('supports only portrait orientation', () => {
        expect(infoPlist.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait']);
    });

    test('has only the purpose string that react-native-fs requires', () => {
        expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual(['NSPhotoLibraryUsageDescription']);
    });

    test('declares no data collection or tracking', () => {
        expect(privacyManifest).toMatchObject({NSPrivacyCollectedDataTypes: [], NSPrivacyTracking: false});
    });

    test('declares the disk space API that react-native-fs links', () => {
        expect(privacyManifest.NSPrivacyAccessedAPITypes.map((api) => api.NSPrivacyAccessedAPIType)).toContain('NSPrivacyAccessedAPICategoryDiskSpace');
    });

    test('has every image that the asset catalog lists', () => {
        const imageFiles = listFiles(IOS_ASSET_CATALOG, /Contents\.json$/).flatMap((file) => {
            const {images = []} = JSON.parse(readText(IOS_ASSET_CATALOG, file));

            return images.map(({filename}) => path.join(path.dirname(file), filename));
        });

        expect(listFiles(IOS_ASSET_CATALOG, /\.png$/)).toEqual(imageFiles);
    });

    test('has an opaque 1024-pixel icon, as the App Store requires', async () => {
        const metadata = await sharp(resolvePath(IOS_ASSET_CATALOG, 'AppIcon.appiconset/AppIcon.png')).metadata();

        expect(metadata).toMatchObject({width: 1024, height: 1024, hasAlpha: false});
    });

    test('has a well-formed launch screen', () => {
        expect(XMLValidator.validate(readText(`ios/Lanecall/${infoPlist.UILaunchStoryboardName}.storyboard`))).toBe(true);
    });
});

describe('Android project', () => {
    const xmlFiles = listFiles(ANDROID_SOURCE_SET, /\.xml$/);
    const xmlParser = new XMLParser({ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true});
    const {manifest} = xmlParser.parse(readText(ANDROID_SOURCE_SET, 'AndroidManifest.xml'));
    const buildScript = readText('android/app/build.gradle');
    const mainActivity = readText(ANDROID_SOURCE_SET, 'java/app/lanecall/MainActivity.kt');

    test.each(xmlFiles)('%s is well-formed', (file) => {
        expect(XMLValidator.validate(readText(ANDROID_SOURCE_SET, file))).toBe(true);
    });

    test('refers only to defined resources', () => {
        const xmlText = xmlFiles.map((file) => readText(ANDROID_SOURCE_SET, file)).join('\n');
        const fileResources = listFiles(`${ANDROID_SOURCE_SET}/res`, /\.(png|xml)$/).map((file) => `@${file.match(/^[a-z]+/)[0]}/${path.parse(file).name}`);
        const valueResources = [...xmlText.matchAll(/<(color|string|style) name="(\w+)"/g)].map(([, type, name]) => `@${type}/${name}`);
        // AppCompat defines the resources whose names start with abc_.
        const references = xmlText.match(/@[a-z]+\/(?!abc_)\w+/g);

        expect([...fileResources, ...valueResources]).toEqual(expect.arrayContaining(references));
    });

    test.each(fontFiles)('packages %s as an asset', (fontFile) => {
        const [, assetDirectory] = buildScript.match(/assets\.srcDir\("(.+)"\)/);

        expect(existsSync(resolvePath('android/app', assetDirectory, 'fonts', fontFile))).toBe(true);
    });

    test('has no literal version or signing password', () => {
        expect(buildScript).not.toMatch(/(versionCode|versionName|Password)[ =]+["'\d]/);
    });

    test('starts the component that the entry points register', () => {
        expect(mainActivity).toContain(`getMainComponentName(): String = "${appConfig.name}"`);
    });

    test('restyles the navigation bar when the night mode changes', () => {
        expect(mainActivity).toMatch(/fun onConfigurationChanged[^]+isAppearanceLightNavigationBars = !isNightMode/);
    });

    test('installs the fragment factory before the activity is restored', () => {
        expect(mainActivity).toMatch(/RNScreensFragmentFactory\(\)\s+super\.onCreate/);
    });

    test('loads dev/index.js in debug builds', () => {
        expect(readText(ANDROID_SOURCE_SET, 'java/app/lanecall/MainApplication.kt')).toContain('jsMainModulePath = "dev/index"');
    });

    test('supports only portrait orientation', () => {
        expect(manifest.application.activity.screenOrientation).toBe('portrait');
    });

    test('requests network access and removes the storage permissions', () => {
        expect(manifest['uses-permission']).toEqual([
            {name: 'android.permission.INTERNET'},
            {name: 'android.permission.READ_EXTERNAL_STORAGE', node: 'remove'},
            {name: 'android.permission.WRITE_EXTERNAL_STORAGE', node: 'remove'},
        ]);
    });

    test('disables backup and device-to-device transfer', () => {
        const rules = xmlParser.parse(readText(ANDROID_SOURCE_SET, `res/${manifest.application.dataExtractionRules.slice(1)}.xml`));

        expect(manifest.application.allowBackup).toBe('false');
        expect(rules['data-extraction-rules']['device-transfer'].exclude).toContainEqual({domain: 'file', path: '.'});
    });

    test("disables the web view's third-party requests", () => {
        expect(manifest.application['meta-data']).toEqual([
            {name: 'android.webkit.WebView.EnableSafeBrowsing', value: 'false'},
            {name: 'android.webkit.WebView.MetricsOptOut', value: 'true'},
        ]);
    });
});
