/** The entries of `suites` that the command line names, or all of them if it names none. */
export function selectByArguments(suites) {
  const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(suites);
  return names.map((name) => {
    if (!suites[name])
      throw new Error(`Unknown suite "${name}"; choose from ${Object.keys(suites).join(', ')}.`);
    return [name, suites[name]];
  });
}
