/** File reads and writes block the JavaScript thread; without this, a long series would freeze progress and Cancel. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
