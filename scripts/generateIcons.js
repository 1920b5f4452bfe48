// Renders the app icons and the launch screen from assets/icon/ into both native projects.
const { execSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const sharp = require('sharp');

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_DENSITY_SCALES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const IOS_ICON_PATH =
  'ios/Tendling/Images.xcassets/AppIcon.appiconset/AppIcon.png';
const IOS_COLOR_DIRECTORY = 'ios/Tendling/Colors.xcassets';
// Android's dark background is in res/values-night/colors.xml.
const IOS_DARK_BACKGROUND = {
  red: '0x0F',
  green: '0x17',
  blue: '0x2A',
  alpha: '1.000',
};

const renderSvg = (name, size) =>
  sharp(`assets/icon/${name}.svg`).resize(size, size);

const renderLegacyIcon = (size, cornerRadius) => {
  const mask = `<svg width="${size}" height="${size}"><rect width="100%" height="100%" rx="${cornerRadius}"/></svg>`;
  return renderSvg('icon', size).composite([
    { input: Buffer.from(mask), blend: 'dest-in' },
  ]);
};

const writeAndroidIcons = async (density, scale) => {
  const images = {
    [`mipmap-${density}/ic_launcher`]: renderLegacyIcon(48 * scale, 8 * scale),
    [`mipmap-${density}/ic_launcher_round`]: renderLegacyIcon(
      48 * scale,
      24 * scale,
    ),
    [`drawable-${density}/ic_notification`]: renderSvg(
      'notification',
      24 * scale,
    ),
  };
  for (const layer of ['background', 'foreground', 'monochrome']) {
    images[`mipmap-${density}/ic_launcher_${layer}`] = renderSvg(
      layer,
      108 * scale,
    );
  }
  for (const [resourcePath, image] of Object.entries(images)) {
    await image.toFile(`${ANDROID_RESOURCE_DIRECTORY}/${resourcePath}.png`);
  }
};

// App Store Connect rejects an icon that has an alpha channel.
const writeIosIcon = () =>
  renderSvg('icon', 1024).removeAlpha().toFile(IOS_ICON_PATH);

const generateLaunchScreen = () =>
  execSync(
    'npx react-native-bootsplash generate assets/icon/logo.svg --platforms=android,ios --background=FCFBF9 --logo-width=128 --assets-output=build/bootsplash',
    { stdio: 'inherit' },
  );

// generateLaunchScreen replaces the color set, with a new hash in its name.
const addIosDarkBackground = () => {
  const colorSetName = fs
    .readdirSync(IOS_COLOR_DIRECTORY)
    .find(name => name.startsWith('BootSplashBackground'));
  const colorSetPath = path.join(
    IOS_COLOR_DIRECTORY,
    colorSetName,
    'Contents.json',
  );
  const colorSet = JSON.parse(fs.readFileSync(colorSetPath, 'utf8'));
  colorSet.colors.push({
    idiom: 'universal',
    appearances: [{ appearance: 'luminosity', value: 'dark' }],
    color: { 'color-space': 'srgb', components: IOS_DARK_BACKGROUND },
  });
  fs.writeFileSync(colorSetPath, `${JSON.stringify(colorSet, null, 2)}\n`);
};

const generateIcons = async () => {
  generateLaunchScreen();
  addIosDarkBackground();
  await writeIosIcon();
  for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
    await writeAndroidIcons(density, scale);
  }
};

process.chdir(path.join(__dirname, '..'));
generateIcons();
