import type {SystemPrompt} from '@/dev/fakes/fakeDevice';

function createTextElement(tagName: string, text: string): HTMLElement {
  const element = document.createElement(tagName);
  element.textContent = text;
  return element;
}

/** Stands in for a dialog of the operating system. Escape refuses. */
export function showSystemPrompt({
  title,
  message,
  choices,
}: SystemPrompt): Promise<string> {
  const dialog = document.createElement('dialog');
  dialog.className = 'system-prompt';
  dialog.role = 'alertdialog';
  dialog.ariaLabel = title;
  dialog.append(
    createTextElement('h2', title),
    createTextElement('p', message),
  );
  for (const choice of choices) {
    const button = createTextElement('button', choice);
    button.addEventListener('click', () => dialog.close(choice));
    dialog.append(button);
  }
  document.body.append(dialog);
  dialog.showModal();

  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue || choices[choices.length - 1]);
    });
  });
}
