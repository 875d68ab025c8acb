/** Has Metro build the app before the first test's clock starts. */
export default async function warmUp(config) {
  const { baseURL } = config.projects[0].use;
  const page = await (await fetch(baseURL)).text();
  const [, script] = page.match(/<script src="([^"]+)"/);
  const bundle = await fetch(new URL(script, baseURL));
  const code = await bundle.text();
  if (!bundle.ok) throw new Error(`The app doesn't build: ${code.slice(0, 2000)}`);
}
