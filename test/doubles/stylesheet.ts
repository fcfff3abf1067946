// Stands in for the stylesheet, which Jest can't import.
export {};
