import library from "@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json";
import { GLYPHS } from "./glyphs";

test("each glyph has the code that the library's font gives it", () => {
  expect(library).toMatchObject(GLYPHS);
});
