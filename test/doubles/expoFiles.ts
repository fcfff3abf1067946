import { Platform } from "react-native";

// expo-file-system, expo-sharing and expo-document-picker, as their Swift and Kotlin sources behave.

const isAndroid = () => Platform.OS === "android";
type Step = "write" | "read" | "share" | "pick" | "pickFolder";

const fresh = () => ({
  files: new Map<string, Uint8Array>(),
  shared: [] as string[],
  reads: 0,
  failing: undefined as Step | undefined,
  /** What the student picks next. Null is Cancel. */
  document: null as { bytes: Uint8Array; size?: number } | null,
  picksFolder: true,
});

export const phone = { ...fresh(), reset: () => void Object.assign(phone, fresh()) };

export const folderUri = () =>
  isAndroid() ? "content://documents/tree/primary%3ADocs/" : "file:///Docs/";

const coded = (code: string, message: string) => Object.assign(new Error(message), { code });

function attempt(step: Step) {
  if (phone.failing === step) throw coded("ERR_UNEXPECTED", `Could not ${step}`);
}

export class File {
  uri: string;

  constructor(...parts: (string | Directory)[]) {
    this.uri = parts.map((part) => (typeof part === "string" ? part : part.uri)).join("");
  }

  get exists() {
    return phone.files.has(this.uri);
  }

  create({ overwrite = false } = {}) {
    if (this.uri.startsWith("content:"))
      throw coded("ERR_UNABLE_TO_CREATE", "Use Directory.createFile");
    if (phone.files.has(this.uri) && !overwrite)
      throw coded("ERR_FILE_ALREADY_EXISTS", "It exists");
    phone.files.set(this.uri, new Uint8Array());
  }

  write(text: string) {
    attempt("write");
    phone.files.set(this.uri, Uint8Array.from(Buffer.from(text)));
  }

  async bytes() {
    attempt("read");
    phone.reads += 1;
    return phone.files.get(this.uri) ?? Promise.reject(new Error("No such file"));
  }

  delete() {
    phone.files.delete(this.uri);
  }
}

export class Directory {
  uri: string;

  constructor(uri: string) {
    this.uri = uri;
  }

  static async pickDirectoryAsync() {
    attempt("pickFolder");
    if (phone.picksFolder) return new Directory(folderUri());
    throw coded(isAndroid() ? "ERR_PICKER_CANCELLED" : "ERR_FILE_PICKING_CANCELLED", "Cancelled");
  }

  createFile(name: string) {
    // An Android provider always makes a new document, and its address need not hold the name.
    const file = new File(this, isAndroid() ? `document/${phone.files.size}` : name);
    if (isAndroid()) phone.files.set(file.uri, new Uint8Array());
    else file.create();
    return file;
  }
}

export const Paths = { cache: new Directory("file:///cache/") };

/** Resolves in the same way whether the student saves or cancels. */
export async function shareAsync(uri: string) {
  attempt("share");
  if (!uri.startsWith("file:") || !phone.files.has(uri)) throw new Error("Only local files");
  phone.shared.push(uri);
}

export async function getDocumentAsync({ copyToCacheDirectory = true }) {
  attempt("pick");
  if (!phone.document) return { canceled: true, assets: null };
  const uri = copyToCacheDirectory ? "file:///cache/DocumentPicker/1" : "content://documents/1";
  phone.files.set(uri, phone.document.bytes);
  return { canceled: false, assets: [{ uri, size: phone.document.size }] };
}
