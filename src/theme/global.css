/* No base layer: its fifty variables on every element would slow each restyle. */
@tailwind utilities;
