import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { v4 as generateId } from 'uuid';

import type { FilePicker, PickedFile, PickResult } from '../mediaTypes';
import { moveToDocuments } from './files';

// Both maxima and a quality under 1 make the picker re-encode, which converts HEIC to JPEG.
const IMAGE_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 2560,
  maxHeight: 2560,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
} as const;

const DOCUMENT_TYPES = {
  scan: Platform.select({
    ios: [types.pdf, 'public.jpeg', 'public.png'],
    default: [types.pdf, 'image/jpeg', 'image/png'],
  }),
  spreadsheet: [types.csv, types.xlsx].flat(),
};

const STATUS_BY_ERROR_CODE = {
  permission: 'denied',
  camera_unavailable: 'unavailable',
  others: 'failed',
} as const;

function convertAsset({ uri, fileName, type, fileSize }: Asset): PickedFile[] {
  if (!uri) {
    return [];
  }
  // Android reports the original type of a photo that it has re-encoded as JPEG.
  const mime = type === 'image/png' ? type : 'image/jpeg';
  return [{ uri, name: fileName ?? 'photo', mime, size: fileSize ?? null }];
}

function convertResponse(response: ImagePickerResponse): PickResult {
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  if (response.errorCode) {
    return { status: STATUS_BY_ERROR_CODE[response.errorCode] };
  }
  const files = response.assets?.flatMap(convertAsset) ?? [];
  return files.length > 0 ? { status: 'picked', files } : { status: 'failed' };
}

// iOS deletes a picked document after about a minute, and an import uploads it at each step.
async function copyDocument(uri: string): Promise<string> {
  const fileName = generateId();
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Cannot copy ${uri}: ${copy.copyError}`);
  }
  const copyPath = decodeURIComponent(copy.localUri.replace('file://', ''));
  return `file://${await moveToDocuments(copyPath, fileName)}`;
}

export const filePicker: FilePicker = {
  async pickImages(maxCount) {
    return convertResponse(
      await launchImageLibrary({ ...IMAGE_OPTIONS, selectionLimit: maxCount }),
    );
  },

  async takePhoto() {
    // The picker never reports a denied camera on iOS. Android's camera app needs no permission.
    if (Platform.OS === 'ios') {
      const permission = await request(PERMISSIONS.IOS.CAMERA);
      if (permission !== RESULTS.GRANTED) {
        const isUnavailable = permission === RESULTS.UNAVAILABLE;
        return { status: isUnavailable ? 'unavailable' : 'denied' };
      }
    }
    return convertResponse(await launchCamera(IMAGE_OPTIONS));
  },

  async pickDocument(kind) {
    try {
      const [{ uri, name, type, size }] = await pick({
        type: DOCUMENT_TYPES[kind],
      });
      const file = {
        uri: await copyDocument(uri),
        name: name ?? 'document',
        mime: type,
        size,
      };
      return { status: 'picked', files: [file] };
    } catch (error) {
      const isCancelled =
        isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
      return { status: isCancelled ? 'cancelled' : 'failed' };
    }
  },

  createFormData({ uri, name, mime }) {
    const formData = new FormData();
    // Android fails the request when a file part has no type.
    const type = mime ?? 'application/octet-stream';
    formData.append('file', { uri, name, type });
    return formData;
  },
};
