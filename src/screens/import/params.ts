export type ImportParams = {
  Import: undefined;
  ImportReview: { text: string };
  ImportRow: { at: number };
};
