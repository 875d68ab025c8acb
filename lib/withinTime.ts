/** Settles as the work does, unless that takes too long: then as `whenLate` returns or throws. */
export function withinTime<Value, Late>(
  work: Promise<Value>,
  limitMs: number,
  whenLate: () => Late,
): Promise<Value | Late> {
  let timer: ReturnType<typeof setTimeout>;
  const late = new Promise((resolve) => (timer = setTimeout(resolve, limitMs))).then(whenLate);
  return Promise.race([work, late]).finally(() => clearTimeout(timer));
}
