/**
 * A browser scrolls under a moving finger, and cancels the drag, unless `touchmove` is refused.
 * The listener must be there before the touch starts. Answers the way to remove it.
 */
export function holdScrollWhile(isDragging: () => boolean): () => void {
  const hold = (event: TouchEvent): void => {
    if (isDragging() && event.cancelable) event.preventDefault();
  };
  document.addEventListener('touchmove', hold, { passive: false });
  return () => document.removeEventListener('touchmove', hold);
}
