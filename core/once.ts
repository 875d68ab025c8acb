/** Puts off building a value until it is first needed, then keeps it. */
export function once<Value extends object>(build: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= build());
}
