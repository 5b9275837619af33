import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

interface IconTarget {
  outputPath: string;
  /** Width and height in pixels. */
  size: number;
  /** The logo's height as a fraction of `size`. */
  logoRatio: number;
  variant: 'opaque' | 'transparent' | 'silhouette';
}

const MOBILE_DIRECTORY = path.dirname(__dirname);
const LOGO_PATH = path.join(MOBILE_DIRECTORY, 'assets/logo.svg');
const ANDROID_RESOURCES = path.join(MOBILE_DIRECTORY, 'android/app/src/main/res');
const IOS_ASSET_CATALOG = path.join(MOBILE_DIRECTORY, 'ios/Lucerna/Images.xcassets');
const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];
const LAUNCH_LOGO_POINTS = 116;

const listAndroidTargets = (): IconTarget[] =>
  Object.entries(ANDROID_DENSITY_SCALES).flatMap(([density, scale]): IconTarget[] => [
    {
      outputPath: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      size: 48 * scale,
      logoRatio: 0.66,
      variant: 'opaque',
    },
    {
      outputPath: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
      size: 108 * scale,
      // Launcher masks preserve only the central circle of 66 dp.
      logoRatio: 0.44,
      variant: 'transparent',
    },
    {
      outputPath: `${ANDROID_RESOURCES}/drawable-${density}/ic_notification.png`,
      size: 24 * scale,
      logoRatio: 0.92,
      variant: 'silhouette',
    },
    {
      outputPath: `${ANDROID_RESOURCES}/drawable-${density}/launch_logo.png`,
      size: LAUNCH_LOGO_POINTS * scale,
      logoRatio: 1,
      variant: 'transparent',
    },
  ]);

const listIosTargets = (): IconTarget[] => [
  {
    outputPath: `${IOS_ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`,
    size: 1024,
    logoRatio: 0.66,
    variant: 'opaque',
  },
  ...IOS_SCALES.map((scale): IconTarget => ({
    outputPath: `${IOS_ASSET_CATALOG}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
    size: LAUNCH_LOGO_POINTS * scale,
    logoRatio: 1,
    variant: 'transparent',
  })),
];

const renderIcon = async ({ outputPath, size, logoRatio, variant }: IconTarget): Promise<void> => {
  const logo = sharp(LOGO_PATH).resize({ height: Math.round(size * logoRatio) });
  if (variant === 'silhouette') logo.linear(0, 255);

  const background = { r: 0, g: 0, b: 0, alpha: variant === 'opaque' ? 1 : 0 };
  const icon = sharp({ create: { width: size, height: size, channels: 4, background } }).composite([
    { input: await logo.png().toBuffer() },
  ]);
  // App Store Connect rejects an app icon that has an alpha channel.
  if (variant === 'opaque') icon.removeAlpha();

  await mkdir(path.dirname(outputPath), { recursive: true });
  await icon.png({ compressionLevel: 9 }).toFile(outputPath);
};

void Promise.all([...listAndroidTargets(), ...listIosTargets()].map(renderIcon));
