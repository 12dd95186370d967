// Renders the app's icons from app/assets/mark.svg. Run it after changing the mark.
import { readFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import { chromium } from "@playwright/test";
import { findChromium } from "./findChromium";

const GREEN = "#0FDE41";
const NAVY = "#010322";

// The mark keeps to the safe zone of Android's adaptive icons; elsewhere it is enlarged.
const icons = [
  { name: "icon", size: 1024, zoom: 1.3, style: `background:${NAVY}` },
  { name: "mark", size: 1024, zoom: 1, style: "" },
  {
    name: "splash",
    size: 640,
    zoom: 1.2,
    style: `background:${NAVY};border-radius:50%`,
  },
  {
    name: "favicon",
    size: 96,
    zoom: 1.4,
    style: `background:${NAVY};border-radius:22%`,
  },
  { name: "notification", size: 96, zoom: 1.7, style: "color:white" },
];

const assets = new URL("../app/assets/", import.meta.url);
const mark = await readFile(new URL("mark.svg", assets), "utf8");
const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();

for (const { name, size, zoom, style } of icons) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <style>svg { display: block; scale: ${zoom} }</style>
    <div style="position:fixed;inset:0;overflow:hidden;color:${GREEN};${style}">${mark}</div>`);
  await page.screenshot({
    path: fileURLToPath(new URL(`${name}.png`, assets)),
    omitBackground: true,
  });
}
await browser.close();
