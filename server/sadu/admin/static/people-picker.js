// A combobox that searches the staff on the server. Each option carries the markup of its chosen row.

const SEARCH_DELAY_MS = 150;
const STEP_BY_KEY = { ArrowDown: 1, ArrowUp: -1 };

function setUpPicker(picker) {
  const input = picker.querySelector('[role="combobox"]');
  const listbox = picker.querySelector('[role="listbox"]');
  const chosenList = picker.querySelector('ol');
  let searchTimeout;
  let activeIndex = 0;

  const listOptions = () => [...listbox.querySelectorAll('[data-user-id]')];

  function setExpanded(isExpanded) {
    listbox.hidden = !isExpanded;
    input.ariaExpanded = String(isExpanded);
    if (!isExpanded) {
      input.removeAttribute('aria-activedescendant');
    }
  }

  function activateOption(index) {
    const options = listOptions();
    activeIndex = (index + options.length) % options.length;
    options.forEach((option, optionIndex) => {
      option.id = `${listbox.id}-${optionIndex}`;
      option.ariaSelected = String(optionIndex === activeIndex);
    });
    options[activeIndex]?.scrollIntoView({ block: 'nearest' });
    input.setAttribute('aria-activedescendant', options[activeIndex]?.id ?? '');
  }

  async function searchPeople() {
    const query = input.value;
    const response = await fetch(`/admin/people?${new URLSearchParams({ query })}`);
    if (response.redirected) {
      // The session has ended, and the page will ask for a new sign-in.
      window.location.reload();
    } else if (response.ok && query === input.value && document.activeElement === input) {
      listbox.innerHTML = await response.text();
      setExpanded(true);
      activateOption(0);
      listbox.scrollIntoView({ block: 'nearest' });
    }
  }

  function reportEdit() {
    picker.querySelector(':scope > [type="hidden"]').dispatchEvent(new Event('input', { bubbles: true }));
  }

  function chooseOption(option) {
    if (!chosenList.querySelector(`[value="${option.dataset.userId}"]`)) {
      const row = option.querySelector('template').content.cloneNode(true);
      row.querySelector('input').name = picker.dataset.name;
      chosenList.append(row);
      reportEdit();
    }
    input.value = '';
    setExpanded(false);
    if (picker.dataset.mode === 'single') {
      chosenList.querySelector('[data-remove]').focus();
    }
  }

  input.addEventListener('input', () => {
    setExpanded(false);
    clearTimeout(searchTimeout);
    searchTimeout = setTimeout(searchPeople, SEARCH_DELAY_MS);
  });
  input.addEventListener('click', searchPeople);
  input.addEventListener('blur', () => setExpanded(false));
  input.addEventListener('keydown', event => {
    if (event.key in STEP_BY_KEY) {
      event.preventDefault();
      if (listbox.hidden) {
        searchPeople();
      } else {
        activateOption(activeIndex + STEP_BY_KEY[event.key]);
      }
    } else if (event.key === 'Enter') {
      event.preventDefault();
      if (!listbox.hidden && listOptions()[activeIndex]) {
        chooseOption(listOptions()[activeIndex]);
      }
    } else if (event.key === 'Escape') {
      setExpanded(false);
    }
  });

  // Without this, a press on an option blurs the input and closes the list before the click.
  listbox.addEventListener('mousedown', event => event.preventDefault());
  listbox.addEventListener('click', event => {
    const option = event.target.closest('[data-user-id]');
    if (option) {
      chooseOption(option);
    }
  });

  chosenList.addEventListener('click', event => {
    const row = event.target.closest('li');
    if (event.target.closest('[data-remove]')) {
      row.remove();
      input.focus();
      reportEdit();
    } else if (event.target.closest('[data-move]')) {
      row.after(row.previousElementSibling);
      reportEdit();
    }
  });
}

document.querySelectorAll('.picker').forEach(setUpPicker);
