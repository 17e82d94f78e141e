// Hermes implements these natively, and React Native's types do not declare them.
declare function atob(base64: string): string;
declare function btoa(bytes: string): string;

/** Returns one character per byte. */
export function decodeBase64Bytes(base64: string): string {
  return atob(base64);
}

// react-native-fs codes `utf8` in JavaScript, which takes seconds and hundreds of megabytes for a
// large backup. These two use the engine's own UTF-8 coder.

/** Throws a `URIError` when the bytes are not valid UTF-8. */
export function decodeBase64Text(base64: string): string {
  return decodeURIComponent(escape(atob(base64)));
}

export function encodeBase64Text(text: string): string {
  return btoa(unescape(encodeURIComponent(text)));
}
