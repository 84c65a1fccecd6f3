@tailwind base;
@tailwind components;
@tailwind utilities;

/* The browser's own scrollbars and date picker follow the theme too. */
html {
  color-scheme: light dark;
}
