import { getDocumentAsync } from "expo-document-picker";
import type { BackupFiles } from "../../interfaces/files";

/** Only the latest backup is held, and its path is its object URL. */
let latest: { path: string; file: File } | undefined;

function fileAt(path: string): File {
  if (latest?.path !== path) throw new Error(`No file at ${path}`);
  return latest.file;
}

export const backupFiles: BackupFiles = {
  async write(name, text) {
    if (latest) URL.revokeObjectURL(latest.path);
    const file = new File([text], name, { type: "application/json" });
    latest = { path: URL.createObjectURL(file), file };
    return latest.path;
  },

  read: async (path) => fileAt(path).text(),

  async share(path) {
    const link = document.createElement("a");
    link.href = path;
    link.download = fileAt(path).name;
    link.click();
  },

  async pick() {
    const { assets } = await getDocumentAsync({ type: "*/*", base64: false });
    const asset = assets?.[0];
    if (!asset?.file) return null;
    const { file, uri } = asset;
    URL.revokeObjectURL(uri);
    return { size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) };
  },
};
