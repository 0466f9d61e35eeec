import { router } from "expo-router";

/** A phone delivers the app's own links to the running app. A browser would reload the page and lose its screens. */
export function interceptAppLinks(): void {
  window.navigation.addEventListener("navigate", (event) => {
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
