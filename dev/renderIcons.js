// Renders assets/icon.svg into every launcher, launch-screen and store image: `node dev/renderIcons.js`.
import {mkdir, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {PROJECT_DIRECTORY} from './paths.js';

const ANDROID_SOURCE_SET = 'android/app/src/main';
const IOS_ASSET_CATALOG = 'ios/Lanecall/Images.xcassets';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_SCALES = [2, 3];

// `markSize` and `cornerRadius` are percentages of the image's width. A layout without `cornerRadius` has no background.
const STORE_LAYOUT = {markSize: 76, cornerRadius: 0};
const LEGACY_LAYOUT = {markSize: 76, cornerRadius: 50};
// Android masks an adaptive layer to its central two thirds.
const ADAPTIVE_LAYOUT = {markSize: 52};
const LAUNCH_LAYOUT = {markSize: 100};

const IMAGES = [
    {file: `${IOS_ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`, pixelSize: 1024, ...STORE_LAYOUT, hasAlpha: false},
    ...IOS_SCALES.map((scale) => ({file: `${IOS_ASSET_CATALOG}/LaunchMark.imageset/LaunchMark@${scale}x.png`, pixelSize: 120 * scale, ...LAUNCH_LAYOUT})),
    {file: `${ANDROID_SOURCE_SET}/ic_launcher-playstore.png`, pixelSize: 512, ...STORE_LAYOUT},
    ...Object.entries(ANDROID_SCALES).flatMap(([density, scale]) => [
        {file: `${ANDROID_SOURCE_SET}/res/mipmap-${density}/ic_launcher.png`, pixelSize: 48 * scale, ...LEGACY_LAYOUT},
        {file: `${ANDROID_SOURCE_SET}/res/mipmap-${density}/ic_launcher_foreground.png`, pixelSize: 108 * scale, ...ADAPTIVE_LAYOUT},
        {file: `${ANDROID_SOURCE_SET}/res/drawable-${density}/launch_mark.png`, pixelSize: 120 * scale, ...LAUNCH_LAYOUT},
    ]),
];

const markBase64 = await readFile(path.join(PROJECT_DIRECTORY, 'assets/icon.svg'), 'base64');

function composeSvg({markSize, cornerRadius}) {
    const markOffset = (100 - markSize) / 2;

    return `<svg xmlns="http://www.w3.org/2000/svg" width="2048" height="2048" viewBox="0 0 100 100">
        <radialGradient id="background" cy="0.35" r="0.7"><stop stop-color="#1F2638"/><stop offset="1" stop-color="#0B0E17"/></radialGradient>
        ${cornerRadius === undefined ? '' : `<rect width="100" height="100" rx="${cornerRadius}" fill="url(#background)"/>`}
        <image x="${markOffset}" y="${markOffset}" width="${markSize}" height="${markSize}" href="data:image/svg+xml;base64,${markBase64}"/>
    </svg>`;
}

for (const {file, pixelSize, hasAlpha = true, ...layout} of IMAGES) {
    const outputPath = path.join(PROJECT_DIRECTORY, file);
    const image = sharp(Buffer.from(composeSvg(layout))).resize(pixelSize);

    await mkdir(path.dirname(outputPath), {recursive: true});
    await writeFile(outputPath, await (hasAlpha ? image : image.removeAlpha()).png({compressionLevel: 9}).toBuffer());
    console.log(file);
}
