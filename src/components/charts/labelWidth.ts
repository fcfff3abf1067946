function characterWidth(character: string): number {
  if (/[-+.]/.test(character)) return 6.5;
  if (/\d/.test(character)) return 7.5;
  return /[a-ln-vx-z]/i.test(character) ? 8.5 : 12.5;
}

/** About what a short label in the tag type takes, known before layout. M and W are the widest. */
export const labelWidth = (label: string) =>
  [...label].reduce((width, character) => width + characterWidth(character), 0);
