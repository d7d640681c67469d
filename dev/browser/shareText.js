/** Stands in for the system share sheet. Resolves when the dialog closes. */
export function shareText(text) {
  const dialog = document.createElement('dialog');
  dialog.className = 'share-dialog';
  dialog.ariaLabel = 'Share preview';
  dialog.innerHTML = `
    <h2>Share preview</h2>
    <p></p>
    <form method="dialog"><button autofocus>Close</button></form>`;
  dialog.querySelector('p').textContent = text;
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve();
    });
  });
}
