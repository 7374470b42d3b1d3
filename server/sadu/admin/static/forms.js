// Confirms destructive actions, ignores a second submission, shows the name of a chosen file,
// and warns before typed text is lost.

const dialog = document.querySelector('#confirmation');
const editedForms = new Set();

function requestConfirmation(form, submitter) {
  dialog.querySelector('p').textContent = form.dataset.confirm;
  dialog.querySelector('[value="confirm"]').textContent = submitter.textContent.trim();
  dialog.returnValue = '';
  dialog.onclose = () => {
    if (dialog.returnValue === 'confirm') {
      delete form.dataset.confirm;
      form.requestSubmit(submitter);
    }
  };
  dialog.showModal();
}

document.addEventListener('submit', event => {
  const form = event.target;
  if (form.method !== 'post') {
    return;
  }
  if (form.ariaBusy === 'true') {
    event.preventDefault();
  } else if (form.dataset.confirm) {
    event.preventDefault();
    requestConfirmation(form, event.submitter);
  } else {
    form.ariaBusy = 'true';
    editedForms.delete(form);
  }
});

document.addEventListener('input', event => {
  if (event.target.files?.length) {
    event.target.previousElementSibling.value = event.target.files[0].name;
  } else if (event.target.files) {
    event.target.form.reset();
  }
});

document.addEventListener('input', event => {
  if (event.target.form?.hasAttribute('data-guarded')) {
    editedForms.add(event.target.form);
  }
});

window.addEventListener('beforeunload', event => {
  if (editedForms.size > 0) {
    event.preventDefault();
    clearBusyForms();
  }
});

function clearBusyForms() {
  for (const form of document.forms) {
    form.ariaBusy = null;
  }
}

window.addEventListener('pageshow', clearBusyForms);
document.querySelector('[aria-invalid="true"]')?.focus();
