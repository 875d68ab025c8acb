import { test as base, expect } from "@playwright/test";
import { PORTS } from "@/dev/addresses";
import { createLogin } from "@/dev/seed/drivers";
import { TAKES_SCREENSHOTS } from "./screenshots";

// What libraries say of a refused request, a cut network, software drawing or reduced motion.
const NOT_THE_APP = /Failed to load resource|@firebase\/firestore|WebGL|GL Driver|Reduced motion/;

const AT_NIGHT = Date.parse("2027-01-06T02:00+02:00");

export const test = base.extend({
  /** `openApp({ as })` opens the app on a new phone, as a guest, a kind of driver or a login. */
  openApp: async ({ browser }, provide) => {
    const phones = [];
    const complaints = [];

    await provide(async ({ as = "guest", path = "/", isWelcomed = true } = {}) => {
      const phone = await newPhone(browser, isWelcomed);
      phones.push(phone);
      const page = await phone.newPage();
      page.on("pageerror", (error) => complaints.push(error.stack));
      page.on("console", (message) => {
        const isComplaint = ["warning", "error"].includes(message.type());
        if (isComplaint && !NOT_THE_APP.test(message.text()))
          complaints.push(message.text().slice(0, 600));
      });
      await page.goto(path);
      if (as === "guest") return { page };

      const login = typeof as === "string" ? await createLogin(as) : as;
      await page.evaluate(
        ({ email, password }) => globalThis.ompad.auth.signInWithPassword(email, password),
        login,
      );
      await page.waitForFunction(
        (id) => localStorage["ompad.user.account"]?.includes(id),
        login.id,
      );
      return { page, login };
    });

    await Promise.all(phones.map((phone) => phone.close()));
    expect(complaints, "the app logs no warning or error").toEqual([]);
  },
});

async function newPhone(browser, isWelcomed) {
  const phone = await browser.newContext({ reducedMotion: "reduce" });
  // Without this, saving a file would reload the app in the middle of a test.
  await phone.routeWebSocket(/\/(hot|message)/, () => {});
  await keepRoadsEmpty(phone);
  if (!TAKES_SCREENSHOTS) {
    // Streets are slow to draw without a graphics card, and no test looks at them.
    await phone.route(`**:${PORTS.baseMap}/*.json`, (route) =>
      route.fulfill({ json: { version: 8, sources: {}, layers: [] } }),
    );
  }
  if (isWelcomed) {
    await phone.addInitScript(() => {
      if (!location.protocol.startsWith("http")) return;
      localStorage["ompad.phone.preferences"] ??= '{"state":{"isWelcomed":true},"version":1}';
      localStorage["ompad.phone.simulator"] ??= '{"state":{"permission":"granted"},"version":1}';
    });
  }
  return phone;
}

/** Routes would otherwise depend on the hour, and on the drives of earlier tests. */
async function keepRoadsEmpty(phone) {
  await phone.route("**/contributeSpeeds", (route) => route.fulfill({ json: { result: null } }));
  await phone.route("**/planRoute", (route) => {
    const data = { ...route.request().postDataJSON().data, departAt: AT_NIGHT };
    return route.continue({ postData: { data } });
  });
}

export function button(page, name) {
  return page.getByRole("button", { name, exact: true });
}

export function openTab(page, name) {
  return page.getByRole("tab", { name, exact: true }).tap();
}

export { expect };
