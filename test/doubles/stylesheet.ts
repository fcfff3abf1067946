// Stands in for the stylesheet, since Jest applies no classes.
export {};
