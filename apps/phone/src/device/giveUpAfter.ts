/** For a native call that may never answer. Gives nothing once the time is up. */
export function giveUpAfter<Answer>(limitMs: number, call: Promise<Answer>): Promise<Answer | undefined> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(undefined), limitMs);
    void call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
