export const importing = {
  importing: { title: "Import courses" },
  review: { title: "Review" },
} as const;
