interface DialogButton<Result> {
  label: string;
  result: Result;
  /** Makes the button a tile in a grid. */
  imageUri?: string;
}

interface SystemDialog<Result> {
  /** The accessible name. */
  title: string;
  content: string | HTMLElement;
  buttons: DialogButton<Result>[];
  /** The result of pressing Escape. */
  dismissResult: Result;
}

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  ...children: (string | Node)[]
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  element.append(...children);
  return element;
}

function createButton({ label, result, imageUri }: DialogButton<string>): HTMLButtonElement {
  const button = Object.assign(createElement('button', label), { value: result });
  if (imageUri) button.prepend(Object.assign(createElement('img'), { src: imageUri, alt: '' }));
  return button;
}

/** Stands in for a prompt of the operating system, which appears outside the app's view tree. */
export function showSystemDialog<Result extends string>({
  title,
  content,
  buttons,
  dismissResult,
}: SystemDialog<Result>): Promise<Result> {
  const form = createElement('form', ...buttons.map(createButton));
  form.method = 'dialog';
  const dialog = createElement(
    'dialog',
    createElement('h2', title),
    createElement('p', content),
    form
  );
  dialog.className = 'system-dialog';
  dialog.ariaLabel = title;
  document.body.append(dialog);
  dialog.showModal();

  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(buttons.find(({ result }) => result === dialog.returnValue)?.result ?? dismissResult);
    });
  });
}
