// react-native-fs and the recorder take plain paths. The picker and the recognizer use
// percent-encoded `file://` URIs.

const FILE_SCHEME = 'file://';

export function convertPathToUri(absolutePath: string): string {
  return FILE_SCHEME + absolutePath.split('/').map(encodeURIComponent).join('/');
}

export function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length));
}
