/**
 * After a touch, a browser clicks whatever is then under the finger, such as the backdrop of the pause menu that
 * this touch has just opened. A phone delivers a touch only to the view on which it started.
 */
export function suppressRetargetedClicks(): void {
  let pressedElements: EventTarget[] = [];
  window.addEventListener('pointerdown', (event) => (pressedElements = event.composedPath()), true);
  window.addEventListener(
    'click',
    (event) => {
      if (event.pointerType === 'touch' && !pressedElements.some((element) => element === event.target))
        event.stopPropagation();
    },
    true,
  );
}
