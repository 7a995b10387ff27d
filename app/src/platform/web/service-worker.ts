/**
 * Installs the worker that serves the app offline, and moves to each new release by itself. The
 * reload waits for a moment at which it can cost the user nothing.
 */
export async function followReleases(): Promise<void> {
  if (!('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;

  let hasNothingToLose = true;
  for (const input of ['pointerdown', 'keydown']) {
    window.addEventListener(input, () => (hasNothingToLose = false), { capture: true });
  }

  let release = serviceWorker.controller;
  let isOutdated = false;
  function reloadIfHarmless(): void {
    const isAwayFromForms =
      document.hidden && /^\/(map|plan|favorites|(places|prices)\/\w+)?$/.test(location.pathname);
    if (isOutdated && (hasNothingToLose || isAwayFromForms)) location.reload();
  }
  serviceWorker.addEventListener('controllerchange', () => {
    isOutdated = release !== null;
    release = serviceWorker.controller;
    reloadIfHarmless();
  });

  await serviceWorker.register('/service-worker.js');
  const registration = await serviceWorker.ready;
  function lookForRelease(): void {
    reloadIfHarmless();
    registration.update().catch(() => {});
  }
  // An installed app can stay open for weeks, and the browser itself looks only on loading.
  document.addEventListener('visibilitychange', lookForRelease);
  // A part of the app that will not load may have been replaced by a newer release.
  window.addEventListener(
    'error',
    ({ target }) => {
      if (!(target instanceof HTMLScriptElement)) return;
      hasNothingToLose = true;
      lookForRelease();
    },
    { capture: true },
  );
}
