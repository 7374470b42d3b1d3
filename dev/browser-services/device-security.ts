import type { AuthenticationMethod, DeviceSecurity } from '@/shared/services';

/** Stands in for the system's prompt. */
function showPrompt(method: AuthenticationMethod, title: string): Promise<boolean> {
  const dialog = document.createElement('dialog');
  dialog.dataset.testid = `system-prompt-${method}`;
  dialog.innerHTML = `<form method="dialog"><p></p>
    <button value="success">Authenticate</button> <button value="cancel">Cancel prompt</button></form>`;
  dialog.querySelector('p')?.append(`${title} (${method})`);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise(resolve =>
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue === 'success');
    }),
  );
}

export const browserDeviceSecurity: DeviceSecurity = {
  getAvailability: async () => ({ biometrics: true, passcode: true }),
  authenticate: (method, { title }) => showPrompt(method, title),
  getUptimeMs: () => performance.now(),
  setContentProtected: () => undefined,
};
