const cleanUps: (() => unknown)[] = [];

export function afterThisTest(cleanUp: () => unknown) {
  cleanUps.push(cleanUp);
}

/** What was started last is stopped first. */
export async function runCleanUps() {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
}
