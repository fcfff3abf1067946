import { useWindowDimensions } from "react-native";

/** How much larger than normal the student has set their text. */
export const useTextScale = () => useWindowDimensions().fontScale;
