export function openBrowserSettings(): Promise<void> {
  window.alert('A phone opens its system settings here. Change permissions in the dev menu.');
  return Promise.resolve();
}
