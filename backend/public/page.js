/* global document */
// Progressive enhancement: every page also works without this script.

for (const button of document.querySelectorAll('[data-password-input]')) {
  const input = document.getElementById(button.dataset.passwordInput);
  button.hidden = false;
  button.addEventListener('click', () => {
    input.type = input.type === 'password' ? 'text' : 'password';
    button.setAttribute('aria-pressed', String(input.type === 'text'));
  });
}

for (const button of document.querySelectorAll('[data-copy-input]')) {
  const input = document.getElementById(button.dataset.copyInput);
  button.hidden = false;
  button.addEventListener('click', async () => {
    input.select();
    await navigator.clipboard.writeText(input.value);
    button.textContent = button.dataset.copiedLabel;
  });
}

// Shows the selected file's name, and rejects an oversized file before its upload starts.
for (const input of document.querySelectorAll('[data-max-bytes]')) {
  input.addEventListener('change', () => {
    const output = input.parentElement.querySelector('output');
    output.value = input.files[0]?.name ?? output.defaultValue;
    const isOversized = input.files[0]?.size > Number(input.dataset.maxBytes);
    input.setCustomValidity(isOversized ? input.dataset.oversizedMessage : '');
    input.reportValidity();
  });
}

// Ignores the second submission of a double click, which would repeat the action.
const RESUBMISSION_DELAY_MS = 3_000;
for (const form of document.querySelectorAll('form[method="post"]')) {
  form.addEventListener('submit', event => {
    if (form.classList.contains('submitting')) return event.preventDefault();
    form.classList.add('submitting');
    setTimeout(() => form.classList.remove('submitting'), RESUBMISSION_DELAY_MS);
  });
}
