const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { generateImageAsync } = require('@expo/image-utils');
const { withDangerousMod } = require('expo/config-plugins');

const FOLDER = 'targets/messages/Assets.xcassets/iMessage App Icon.stickersiconset';

// Sizes are in points.
const SLOTS = [
    { idiom: 'iphone', size: '29x29', scales: [2, 3] },
    { idiom: 'iphone', size: '60x45', scales: [2, 3] },
    { idiom: 'ipad', size: '29x29', scales: [2] },
    { idiom: 'ipad', size: '67x50', scales: [2] },
    { idiom: 'ipad', size: '74x55', scales: [2] },
    { idiom: 'universal', platform: 'ios', size: '27x20', scales: [2, 3] },
    { idiom: 'universal', platform: 'ios', size: '32x24', scales: [2, 3] },
    { idiom: 'ios-marketing', size: '1024x1024', scales: [1] },
    { idiom: 'ios-marketing', platform: 'ios', size: '1024x768', scales: [1] },
];

const writeIcons = async (config) => {
    const { projectRoot } = config.modRequest;
    const folder = path.join(projectRoot, FOLDER);
    await mkdir(folder, { recursive: true });

    const draw = async (slot, scale) => {
        const [width, height] = slot.size.split('x').map((points) => points * scale);
        const filename = `${slot.idiom}-${slot.size}@${scale}x.png`;
        const { source } = await generateImageAsync(
            { projectRoot, cacheType: 'messages-icon' },
            {
                src: path.join(projectRoot, config.icon),
                name: filename,
                width,
                height,
                resizeMode: 'cover',
                removeTransparency: true,
            },
        );
        await writeFile(path.join(folder, filename), source);
        return { ...slot, scale: `${scale}x`, filename };
    };

    const images = await Promise.all(
        SLOTS.flatMap(({ scales, ...slot }) => scales.map((scale) => draw(slot, scale))),
    );
    const contents = { images, info: { author: 'expo', version: 1 } };
    await writeFile(path.join(folder, 'Contents.json'), JSON.stringify(contents, null, 2));
    return config;
};

/** An iMessage extension does not build without its own icon set. This crops the app's icon. */
module.exports = (config) => withDangerousMod(config, ['ios', writeIcons]);
