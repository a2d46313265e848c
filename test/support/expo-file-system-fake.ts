import * as fs from "node:fs";
import { tmpdir } from "node:os";
import { basename, dirname, join } from "node:path";

// The part of expo-file-system that the services use, over a temporary directory. A `uri` is a plain path.

type PathPart = string | { uri: string };

function joinParts(...parts: PathPart[]): string {
  return join(
    ...parts.map((part) => (typeof part === "string" ? part : part.uri)),
  );
}

function isDirectory(uri: string): boolean {
  return fs.statSync(uri, { throwIfNoEntry: false })?.isDirectory() ?? false;
}

class Entry {
  uri: string;

  constructor(...parts: PathPart[]) {
    this.uri = joinParts(...parts);
  }

  get name(): string {
    return basename(this.uri);
  }

  get exists(): boolean {
    return fs.existsSync(this.uri);
  }

  delete(): void {
    fs.rmSync(this.uri, { recursive: true });
  }
}

export class Directory extends Entry {
  create(): void {
    fs.mkdirSync(this.uri, { recursive: true });
  }

  list(): Entry[] {
    return fs
      .readdirSync(this.uri)
      .map((name) =>
        isDirectory(join(this.uri, name))
          ? new Directory(this, name)
          : new File(this, name),
      );
  }
}

export class File extends Entry {
  static downloadFileAsync = jest.fn<
    Promise<File>,
    [url: string, destination: File]
  >();

  constructor(...parts: PathPart[]) {
    super(...parts);
    if (isDirectory(this.uri)) throw new Error(`${this.uri} is a directory`);
  }

  get parentDirectory(): Directory {
    return new Directory(dirname(this.uri));
  }

  create(): void {
    this.write("");
  }

  info(): { modificationTime: number } {
    return { modificationTime: fs.statSync(this.uri).mtimeMs };
  }

  textSync(): string {
    return fs.readFileSync(this.uri, "utf8");
  }

  write(content: string | Uint8Array, { append = false } = {}): void {
    fs.writeFileSync(this.uri, content, { flag: append ? "a" : "w" });
  }

  async copy(destination: File): Promise<void> {
    fs.copyFileSync(this.uri, destination.uri);
  }

  moveSync(destination: File): void {
    fs.renameSync(this.uri, destination.uri);
    this.uri = destination.uri;
  }
}

const root = new Directory(tmpdir(), `notinha-files-${crypto.randomUUID()}`);

export const Paths = {
  cache: new Directory(root, "cache"),
  document: new Directory(root, "document"),
  join: joinParts,
  info: (uri: string) => ({
    exists: fs.existsSync(uri),
    isDirectory: isDirectory(uri),
  }),
};

beforeEach(() =>
  [Paths.cache, Paths.document].forEach((directory) => directory.create()),
);
afterEach(() => root.delete());
