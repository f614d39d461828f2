/** On a phone the gesture system stops the scroll by itself once a drag begins. */
export function holdScrollWhile(_isDragging: () => boolean): () => void {
  return () => undefined;
}
