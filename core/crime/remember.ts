/** A large file repeats a few thousand labels, so each is worked out once. */
export function remember<Value>(read: (text: string) => Value): (text: string) => Value {
  const known = new Map<string, { value: Value }>();
  return (text) => {
    let answer = known.get(text);
    if (!answer) {
      answer = { value: read(text) };
      known.set(text, answer);
    }
    return answer.value;
  };
}
