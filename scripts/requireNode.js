// Plain JavaScript, because an older Node cannot run the TypeScript that would otherwise say this.
const OLDEST_NODE = 24;

if (Number.parseInt(process.versions.node, 10) < OLDEST_NODE) {
  console.error(
    `This is Node ${process.versions.node}: install Node ${OLDEST_NODE} or later, then run npm ci again.`,
  );
  process.exit(1);
}
