import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { catalogue, commandNames } from "./commandCatalogue";
import { describeParam } from "./commandParams";
import { commandErrorCodes, refusals } from "./command";

const read = (path: string) =>
  readFileSync(new URL(`../${path}`, import.meta.url), "utf8");

test.each(["en", "ar"])(
  "every command, field, option and failure has its words in %s",
  (language) => {
    const words = JSON.parse(read(`app/i18n/${language}/commands.json`));
    expect(Object.keys(words.names).sort()).toEqual(commandNames.toSorted());
    expect(Object.keys(words.refusals)).toEqual(refusals);
    for (const code of commandErrorCodes)
      if (code !== "refused") expect(words.errors).toHaveProperty(code);

    // Schedules have an editor of their own, and a place is never typed.
    for (const name of commandNames.filter(
      (each) => !each.endsWith("_schedule"),
    )) {
      for (const [param, spec] of Object.entries(catalogue[name].params)) {
        if (spec.optional || param === "lat" || param === "lon") continue;
        expect(words.params).toHaveProperty(param);
        if (spec.kind === "choice")
          for (const option of Object.keys(spec.options))
            expect(words.options).toHaveProperty(option);
      }
    }
  },
);

test("the table in the docs is the catalogue's (`vitest -u` rewrites it)", async () => {
  const rows = commandNames.map((name) => {
    const spec = catalogue[name];
    const params = Object.entries(spec.params).map(
      ([param, each]) =>
        `\`${param}${each.optional ? "?" : ""}\`: ${describeParam(each)}`,
    );
    const notes = Object.entries({
      "charging scope": spec.chargingScope,
      "owner only": spec.ownerOnly,
      "signing cars only": spec.signedOnly,
      "never signed": spec.neverSigned,
      "depends on the car": spec.fitted,
      "never resent": spec.once,
      "asks first": spec.asksFirst,
      "starts the climate": spec.needsClimate,
      "newest wins": spec.setting,
      "read back": spec.verifies,
    }).flatMap(([note, applies]) => (applies ? [note] : []));
    return `| \`${name}\` | ${spec.group} | ${params.join("; ")} | ${notes.join(", ")} |\n`;
  });
  const header =
    "<!-- prettier-ignore -->\n| Command | Group | Parameters | Notes |\n| --- | --- | --- | --- |\n";
  const [prose] = read("docs/commands.md").split("<!-- prettier-ignore -->");
  await expect(prose + header + rows.join("")).toMatchFileSnapshot(
    "../docs/commands.md",
  );
});
