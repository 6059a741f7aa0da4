import { mkdir } from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { expect } from "@playwright/test";
import sharp from "sharp";

const SMALL_VIEWPORT = { width: 320, height: 640 };
const SCREENSHOT_VARIANTS = [
  { colorScheme: "light", viewport: { width: 390, height: 844 } },
  { colorScheme: "dark", viewport: { width: 430, height: 932 } },
  { colorScheme: "light", viewport: SMALL_VIEWPORT },
];
const RELAYOUT_DELAY_MS = 400;
const AXE_PATH = fileURLToPath(import.meta.resolve("axe-core/axe.min.js"));
// A phone hides a modal beneath another from screen readers; react-native-web only removes its role.
const COVERED_MODAL_SELECTOR = "[aria-modal]:not([role])";

async function listSeriousViolations(page) {
  const isAxeLoaded = await page.evaluate(() => "axe" in window);
  if (!isAxeLoaded) await page.addScriptTag({ path: AXE_PATH });
  const violations = await page.evaluate(async (exclude) => {
    const options = {
      resultTypes: ["violations"],
      iframes: false,
      preload: false,
    };
    return (await window.axe.run({ exclude }, options)).violations;
  }, COVERED_MODAL_SELECTOR);
  return violations
    .filter(({ impact }) => ["serious", "critical"].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
    );
}

/** Runs in the page. Lists the text and controls that cross a side of the screen outside a scroller. */
function listOverflowingElements() {
  function isInHorizontalScroller({ parentElement: parent }) {
    if (!parent) return false;
    const { overflowX } = getComputedStyle(parent);
    return (
      ["auto", "scroll"].includes(overflowX) || isInHorizontalScroller(parent)
    );
  }

  return [...document.querySelectorAll("[dir], [role], input, textarea")]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < -1 || right > innerWidth + 1;
    })
    .filter((element) => !element.closest("[aria-hidden=true]"))
    .filter((element) => !isInHorizontalScroller(element))
    .map((element) => element.ariaLabel ?? element.textContent);
}

function expectNoOverflow(page, name) {
  const message = `Horizontal overflow on ${name} at ${page.viewportSize().width} px`;
  return expect
    .poll(() => page.evaluate(listOverflowingElements), { message })
    .toEqual([]);
}

async function saveScreenshots(page, outputPath) {
  const images = [];
  for (const { colorScheme, viewport } of SCREENSHOT_VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await page.waitForTimeout(RELAYOUT_DELAY_MS);
    images.push(await page.screenshot());
  }
  const join = { across: images.length, shim: 12, background: "#888888" };
  await mkdir(path.dirname(outputPath), { recursive: true });
  await sharp(images, { join }).toFile(outputPath);
}

/**
 * Asserts that axe finds nothing serious and that nothing overflows sideways, also at 320 px.
 * With SCREENSHOT_DIR set, saves the screen there as `name`.png in light, dark and small.
 */
export async function checkScreen(page, name) {
  const viewport = page.viewportSize();
  const { SCREENSHOT_DIR } = process.env;
  if (SCREENSHOT_DIR) {
    await saveScreenshots(page, path.join(SCREENSHOT_DIR, `${name}.png`));
  }
  await page.setViewportSize(SMALL_VIEWPORT);
  await expectNoOverflow(page, name);
  await page.setViewportSize(viewport);
  await expectNoOverflow(page, name);
  // Polling lets a fade finish, during which text has too little contrast.
  await expect
    .poll(() => listSeriousViolations(page), { message: `axe on ${name}` })
    .toEqual([]);
}
