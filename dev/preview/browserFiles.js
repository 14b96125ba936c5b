function openFileChooser() {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** The files interface on the browser's file chooser. Sharing downloads, and nothing is cached. */
export const browserFiles = {
  async pickFile() {
    const file = await openFileChooser();
    if (file === null) return null;
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      releaseFile() {},
    };
  },

  async shareTextFile({ name, text, mimeType }) {
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.click();
    URL.revokeObjectURL(link.href);
  },

  deleteSharedFile() {},
};
