import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import xcode from 'xcode';
import { captures, expectNone, inApp, reactNative, readText, root } from './workspace';

export function checkAndroidProject(): void {
  for (const script of ['settings.gradle', 'build.gradle', 'app/build.gradle']) {
    const paths = captures(readText(`android/${script}`), /\b(?:file|includeBuild)\("([^"]+)"\)/g);
    expectNone(
      `Missing, but named in ${script}`,
      paths.filter((file) => !existsSync(inApp('android', path.dirname(script), file))),
    );
  }
  const classes = captures(
    readText('android/app/src/main/AndroidManifest.xml'),
    /android:name="\.([\w.]+)"/g,
  );
  const sourceOf = (name: string) =>
    inApp('android/app/src/main/java/com/sycee', `${name.replaceAll('.', '/')}.kt`);
  expectNone(
    'Missing, but named in the manifest',
    classes.filter((name) => !existsSync(sourceOf(name))),
  );
}

export function checkIosProject(): void {
  const project = xcode.project(inApp('ios/Sycee.xcodeproj/project.pbxproj')).parseSync();
  const files = Object.values<{ path: string; sourceTree?: string }>(
    project.pbxFileReferenceSection(),
  )
    .filter(({ sourceTree }) => sourceTree === '"<group>"')
    .map((reference) => reference.path.replaceAll('"', ''))
    // CocoaPods writes these.
    .filter((file) => !file.startsWith('Target Support Files/'));
  expectNone(
    'Missing, but named in the Xcode project',
    files.filter((file) => !existsSync(inApp('ios', file))),
  );

  const info = readText('ios/Sycee/Info.plist');
  expectNone(
    'Fonts in Info.plist that the project does not hold',
    captures(info, /<string>(.+\.ttf)</g).filter(
      (font) => !files.some((file) => file.endsWith(font)),
    ),
  );
  for (const language of ['en', 'zh-Hans']) {
    const texts = readText(`ios/Sycee/${language}.lproj/InfoPlist.strings`);
    expectNone(
      `Permissions with no text in ${language}`,
      captures(info, /<key>(\w+UsageDescription)</g).filter((key) => !texts.includes(`"${key}"`)),
    );
  }
}

/** A library with native code that is not linked bundles well, and then crashes at launch. */
export function checkAutolinking(): void {
  const linked = JSON.parse(reactNative(['config'])).dependencies;
  const libraries = Object.keys(JSON.parse(readText('package.json')).dependencies);
  const native = libraries.filter(
    (name) =>
      name !== 'react-native' &&
      readdirSync(path.join(root, 'node_modules', name)).some((file) => file.endsWith('.podspec')),
  );
  expectNone(
    'Not linked on both platforms',
    native.filter((name) => !(linked[name]?.platforms.android && linked[name]?.platforms.ios)),
  );
}
