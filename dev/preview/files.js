const partsByName = new Map();

function writeFile(name, content) {
  partsByName.set(name, [content]);
  return { path: name, name };
}

export function readBlob(file, type) {
  return new Blob(partsByName.get(file.name), { type });
}

// Sharing downloads the file, and printing opens it in a tab.
export const files = {
  writeText: async (name, text) => writeFile(name, text),
  writeBytes: async (name, bytes) => writeFile(name, bytes),
  async appendText(file, text) {
    partsByName.get(file.name).push(text);
  },
  async share(file, mime) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(readBlob(file, mime));
    link.download = file.name;
    link.click();
  },
  async print(file) {
    window.open(URL.createObjectURL(readBlob(file, 'application/pdf')));
  },
  eraseAll: async () => partsByName.clear(),
};
