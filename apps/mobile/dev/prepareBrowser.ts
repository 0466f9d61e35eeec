import { router } from "expo-router";

/** A phone delivers the app's own links to the running app. A browser would reload the page and lose its screens. */
function interceptAppLinks(): void {
  // Not every browser has the Navigation API; the others reload.
  window.navigation?.addEventListener("navigate", (event) => {
    const url = new URL(event.destination.url);
    const isAppLink =
      event.navigationType === "push" &&
      !event.destination.sameDocument &&
      event.downloadRequest === null &&
      url.origin === window.location.origin;
    if (!isAppLink) return;
    event.preventDefault();
    router.navigate(url.pathname + url.search);
  });
}

/** Makes the browser preview behave as a phone does. */
export function prepareBrowser(): void {
  interceptAppLinks();
  // A phone's multiline field grows with its text.
  document.head.insertAdjacentHTML(
    "beforeend",
    "<style>textarea { field-sizing: content; }</style>",
  );
}
