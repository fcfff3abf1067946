import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import type { BackupFiles } from "../../interfaces/files";

const MIME_TYPE = "application/json";

/** The folder picker rejects on cancel, with one code on Android and another on iOS. */
const CANCEL_CODES: unknown[] = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"];

async function pickFolder(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCEL_CODES.includes((error as { code?: unknown }).code)) return null;
    throw error;
  }
}

/** iOS refuses a name that is taken. Android's folders number it by themselves. */
function freeName(folder: Directory, name: string): string {
  if (Platform.OS === "android") return name;
  let candidate = name;
  for (let copy = 2; new File(folder, candidate).exists; copy += 1) {
    candidate = name.replace(/\.json$/, `-${copy}.json`);
  }
  return candidate;
}

export const backupFiles: BackupFiles = {
  async write(name, text) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    return file.uri;
  },

  read: async (path) => new TextDecoder().decode(await new File(path).bytes()),

  share: (path) => shareAsync(path, { mimeType: MIME_TYPE, UTI: "public.json" }),

  async pick() {
    // Providers mislabel JSON, so any type goes. Android reads the original in place, which
    // spares copying a huge file; iOS lends its file only briefly.
    const { assets } = await getDocumentAsync({
      type: "*/*",
      copyToCacheDirectory: Platform.OS === "ios",
    });
    const asset = assets?.[0];
    return asset ? { size: asset.size, bytes: () => new File(asset.uri).bytes() } : null;
  },

  async saveToFolder(name, text) {
    const folder = await pickFolder();
    if (!folder) return null;
    const file = folder.createFile(freeName(folder, name), MIME_TYPE);
    try {
      file.write(text);
    } catch (error) {
      // Half a file under a backup's name would be taken for a backup.
      file.delete();
      throw error;
    }
    return file.uri;
  },
};
