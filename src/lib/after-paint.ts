/** Runs `callback` once the next frame has been painted. Returns the function that cancels it. */
export function runAfterPaint(callback: () => void): () => void {
  // The first animation frame callback runs before that paint, the second one after it.
  let frameId = requestAnimationFrame(() => {
    frameId = requestAnimationFrame(callback);
  });
  return () => cancelAnimationFrame(frameId);
}
