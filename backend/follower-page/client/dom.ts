export function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) throw new Error(`page.html has no element with id ${id}`);
  return element;
}

/** Hides the element if `text` is empty. Unchanged text is not rewritten, which would clear a selection. */
export function setElementText(id: string, text = ''): void {
  const element = getElement(id);
  element.hidden = text === '';
  if (element.textContent !== text) element.textContent = text;
}
