/** Returns the result of `promise`, or null when it rejects or takes longer than `timeoutMs`. */
export function awaitOrNull<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
    promise.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer));
  });
}
