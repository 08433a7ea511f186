import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import { checkFileSize, deviceError, refuseUnreadable } from '../errors';
import type { DocumentKind, Pickers } from '../media';
import { eraseVideoTags } from '../video-tags';
import { codeOf } from './error-code';
import { consumeCopy, readBytes, removePath } from './files';
import { loadUpright, photoOf } from './images';
import { mayUseCamera } from './permissions';

const PICKER_COPY_PREFIX = 'rn_image_picker_lib_temp_';

/** On Android the picker leaves extra copies of the original, location included, in the cache. */
async function deleteExtraCopies(pickedUri = '') {
  const directory = BlobUtil.fs.dirs.CacheDir;
  const names = (await BlobUtil.fs.ls(directory)).filter(
    (name) => name.startsWith(PICKER_COPY_PREFIX) && !pickedUri.endsWith(name),
  );
  await Promise.allSettled(names.map((name) => removePath(`${directory}/${name}`)));
}

async function takeAsset({ didCancel, errorCode, assets }: ImagePickerResponse) {
  const asset = assets?.[0];
  await deleteExtraCopies(asset?.uri);
  if (didCancel) return undefined;
  if (errorCode === 'camera_unavailable') throw deviceError('camera_unavailable');
  return asset?.uri ? { ...asset, uri: asset.uri } : refuseUnreadable();
}

export async function pickImage(source: 'library' | 'camera', maxSide: number) {
  if (source === 'camera' && !(await mayUseCamera())) {
    throw deviceError('camera_denied');
  }
  const launch = source === 'camera' ? launchCamera : launchImageLibrary;
  const asset = await takeAsset(
    await launch({ mediaType: 'photo', maxWidth: maxSide, maxHeight: maxSide }),
  );
  return asset && consumeCopy(asset.uri, loadUpright).catch(refuseUnreadable);
}

async function pickDocument(kind: DocumentKind) {
  try {
    const [document] = await pick({ type: kind === 'pdf' ? types.pdf : types.allFiles });
    return document;
  } catch (error) {
    return codeOf(error) === errorCodes.OPERATION_CANCELED ? undefined : refuseUnreadable();
  }
}

export const pickers: Pickers = {
  async photo({ source, maxSide }) {
    const image = await pickImage(source, maxSide);
    return image && photoOf(image, 'photo', maxSide);
  },

  async video({ maxBytes }) {
    // "Compatible" asks an iPhone for H.264, which every phone plays, in place of HEVC.
    const asset = await takeAsset(
      await launchImageLibrary({ mediaType: 'video', assetRepresentationMode: 'compatible' }),
    );
    if (!asset) return undefined;
    const {
      uri,
      fileName = 'video.mp4',
      type = 'video/mp4',
      width = 0,
      height = 0,
      duration = 0,
    } = asset;
    const bytes = await consumeCopy(uri, (path) => readBytes(path, maxBytes));
    eraseVideoTags(bytes);
    return { name: fileName, type, bytes, width, height, durationMs: Math.round(duration * 1000) };
  },

  async document({ kind, maxBytes }) {
    const document = await pickDocument(kind);
    if (!document) return undefined;
    checkFileSize(document.size ?? 0, maxBytes);
    const [copy] = await keepLocalCopy({
      files: [{ uri: document.uri, fileName: 'document' }],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') refuseUnreadable();
    return {
      name: document.name ?? 'document',
      type: document.type ?? 'application/octet-stream',
      bytes: await consumeCopy(copy.localUri, (path) => readBytes(path, maxBytes)),
    };
  },
};
