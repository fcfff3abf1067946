import type { BackupFiles } from "../../src/interfaces/files";

/** The file interface in memory. Each step can be made to fail, and each picker to cancel. */
export function memoryFiles() {
  const control = {
    stored: new Map<string, string>(),
    shared: [] as string[],
    failing: undefined as keyof BackupFiles | undefined,
    /** Writes only the start of a file, and reports no error. */
    truncates: false,
    /** Null is Cancel. */
    picked: null as string | Uint8Array | null,
    folder: "folder" as string | null,
  };

  function attempt(step: keyof BackupFiles) {
    if (control.failing === step) throw new Error(`Could not ${step}`);
  }

  function put(path: string, text: string) {
    control.stored.set(path, control.truncates ? text.slice(0, 100) : text);
    return path;
  }

  const files: BackupFiles = {
    write: async (name, text) => (attempt("write"), put(`cache/${name}`, text)),
    read: async (path) => (attempt("read"), control.stored.get(path)!),
    share: async (path) => (attempt("share"), void control.shared.push(path)),
    async pick() {
      attempt("pick");
      const { picked } = control;
      const bytes = typeof picked === "string" ? new TextEncoder().encode(picked) : picked;
      return bytes && { size: bytes.length, bytes: async () => (attempt("read"), bytes) };
    },
    saveToFolder: async (name, text) => (
      attempt("saveToFolder"),
      control.folder && put(`${control.folder}/${name}`, text)
    ),
  };
  return Object.assign(control, files);
}
