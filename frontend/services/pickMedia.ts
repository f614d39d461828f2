import {
  maxBytes,
  tooLargeMessage,
  wrongTypeMessage,
  type UploadKind,
} from '@gym/domain/contracts/uploads';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
} from 'expo-image-picker';

/** Lets the user choose a file, as a form ready to upload. Undefined if they back out. */
export async function pickMedia(kind: UploadKind): Promise<FormData | undefined> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: kind === 'image' ? 'images' : 'videos',
    quality: 0.8,
    // An iPhone's own HEIC and HEVC do not open everywhere.
    preferredAssetRepresentationMode: Representation.Compatible,
  });
  const asset = assets?.[0];
  if (!asset) return undefined;
  if (asset.type !== kind) throw new Error(wrongTypeMessage(kind));
  if ((asset.fileSize ?? 0) > maxBytes(kind)) throw new Error(tooLargeMessage(kind));
  const form = new FormData();
  // React Native streams a file from its address; a browser has the file itself.
  const onPhone = {
    uri: asset.uri,
    name: kind,
    type: asset.mimeType ?? 'application/octet-stream',
  };
  form.append('file', asset.file ?? (onPhone as unknown as Blob));
  return form;
}
