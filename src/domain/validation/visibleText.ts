const INVISIBLE = /[\s\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/gu;

/** Text without its spaces, and without the characters that draw nothing. */
export const visiblePart = (text: string) => text.replace(INVISIBLE, "");
