/** The `[name, suite]` entries that the command line names, or the default ones if it names none. */
export function selectByArguments(defaultSuites, otherSuites) {
  const suites = { ...defaultSuites, ...otherSuites };
  const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(defaultSuites);
  return names.map((name) => {
    if (suites[name]) return [name, suites[name]];
    throw new Error(`Unknown suite "${name}"; choose from ${Object.keys(suites).join(', ')}.`);
  });
}
