export function dressSystem(forced: "light" | "dark" | null, canvas: string): void {
  document.documentElement.style.colorScheme = forced ?? "light dark";
  // This also takes down the splash, which is the page's background.
  document.body.style.background = canvas;
  document.querySelector("meta[name=theme-color]")?.setAttribute("content", canvas);
}
