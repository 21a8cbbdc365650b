const INVALID_CONTROL = '[aria-invalid="true"], [data-invalid="true"] :is(input, button):enabled';

/** Moves to the first invalid control, after React has rendered the errors. */
export function focusFirstError(): void {
  requestAnimationFrame(() => {
    const container = document.querySelector('dialog[open]') ?? document;
    const control = container.querySelector<HTMLElement>(INVALID_CONTROL);
    control?.focus({ preventScroll: true });
    (control ?? container.querySelector('[role="alert"]'))?.scrollIntoView({ block: 'center' });
  });
}
