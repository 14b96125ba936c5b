/**
 * `pickedFile` is what the user chooses in the picker: `{ name, text }`, `{ name, bytes }`, or null
 * to cancel. `sharedFile` is the last `{ name, text, mimeType }` handed to the share sheet.
 */
export function createFakeFiles({ pickedFile = null }) {
  const files = {
    pickedFile,
    sharedFile: null,
    readCount: 0,
    releaseCount: 0,

    async pickFile() {
      if (files.pickedFile === null) return null;

      const { name, text, bytes = new TextEncoder().encode(text) } = files.pickedFile;
      return {
        name,
        byteCount: bytes.length,
        async readBytes() {
          files.readCount += 1;
          return new Uint8Array(bytes);
        },
        releaseFile() {
          files.releaseCount += 1;
        },
      };
    },
    async shareTextFile(file) {
      files.sharedFile = file;
    },
    deleteSharedFile() {
      files.sharedFile = null;
    },
  };
  return files;
}
