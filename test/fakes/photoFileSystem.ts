/** The part of expo-file-system that the photo adapters use. It throws where a phone does. */
export function createFakePhotoFileSystem() {
  /** Bytes by URI. */
  const files = new Map();

  class FileSystemEntry {
    constructor(parent, relativePath = '') {
      this.uri = (parent.uri ?? parent) + relativePath;
      this.name = this.uri.split('/').at(-1);
    }

    assertExists() {
      if (!this.exists) throw new Error(`uri=${this.uri} does not exist`);
    }
  }

  class Directory extends FileSystemEntry {
    get childUris() {
      return [...files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    }

    get exists() {
      return this.childUris.length > 0;
    }

    list() {
      this.assertExists();
      return this.childUris.map((uri) => new File(uri));
    }
  }

  class File extends FileSystemEntry {
    get exists() {
      return files.has(this.uri);
    }

    create({ intermediates = false } = {}) {
      if (this.exists) throw new Error(`uri=${this.uri} already exists`);
      if (!intermediates) new Directory(this.uri.slice(0, this.uri.lastIndexOf('/'))).assertExists();
      files.set(this.uri, new Uint8Array());
    }

    write(bytes) {
      files.set(this.uri, bytes);
    }

    async bytes() {
      this.assertExists();
      return files.get(this.uri);
    }

    delete() {
      this.assertExists();
      files.delete(this.uri);
    }
  }

  return {
    files,
    Directory,
    File,
    Paths: { document: { uri: 'file:///documents/' }, cache: { uri: 'file:///cache/' } },
  };
}
