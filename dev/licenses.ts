// Writes the list that "About and licenses" shows.
import { execSync } from "node:child_process";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";

interface Reported {
  name: string;
  installedVersion: string;
  licenseType: string;
  author: string;
}

/** A font's license is not that of the package that carries it. */
const FONTS: Record<string, { name: string; license: string; holder: string }> = {
  "@expo-google-fonts/bricolage-grotesque": {
    name: "Bricolage Grotesque",
    license: "OFL-1.1",
    holder: "© The Bricolage Grotesque Project Authors",
  },
  "@expo-google-fonts/figtree": {
    name: "Figtree",
    license: "OFL-1.1",
    holder: "© The Figtree Project Authors",
  },
  "@react-native-vector-icons/material-design-icons": {
    name: "Material Design Icons",
    license: "Apache-2.0",
    holder: "© Pictogrammers",
  },
};

function holderOf({ name, author }: Reported): string {
  const file = readdirSync(`node_modules/${name}`).find((entry) => /^licen[sc]e/i.test(entry));
  const text = file ? readFileSync(`node_modules/${name}/${file}`, "utf8") : "";
  const owner = /^\s*copyright (?:\(c\) |© )?(\d{4}.*|.*Inc\..*)$/im.exec(text)?.[1];
  // One library left its template's "nobody" in place.
  const holder = owner && !owner.endsWith("nobody") ? `© ${owner}` : author.replace("n/a", "");
  return holder.replace(/\s*(<.*?>|\(.*?\)|https?:\S+|\S+@\S+)/g, "").trim();
}

const report = JSON.parse(
  execSync("npx license-report --only=prod", { encoding: "utf8" }),
) as Reported[];

const list = {
  fonts: report.flatMap(({ name }) => (FONTS[name] ? [{ ...FONTS[name], version: "" }] : [])),
  libraries: report.map((library) => ({
    name: library.name,
    license: library.licenseType,
    holder: holderOf(library),
    version: library.installedVersion,
  })),
};

writeFileSync("src/screens/about/licenses.json", `${JSON.stringify(list, null, 2)}\n`);
