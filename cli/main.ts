#!/usr/bin/env node
import { InvalidArgumentError, program } from "commander";
import { description, name, version } from "../package.json";
import { StartupError } from "../server/startupError";

function wholeNumber(min: number, max: number): (text: string) => number {
  return (text) => {
    const value = /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
    if (value >= min && value <= max) return value;
    throw new InvalidArgumentError(`It must be from ${min} to ${max}.`);
  };
}

program
  .name(name)
  .description(description)
  .version(version)
  .addHelpText(
    "after",
    "\nSettings come from the environment, then from .env in this folder.",
  );

// Each command imports its own code, so that the server carries neither the simulator nor the set-up tools.
program
  .command("demo")
  .description("try the app on simulated cars")
  .option(
    "--simulator-port <port>",
    "default: any free one",
    wholeNumber(1, 65535),
  )
  .action(async (options) => (await import("./demo")).demo(options));

program
  .command("serve")
  .description("run the server")
  .action(async () => (await import("./serve")).serve());

program
  .command("setup")
  .description(
    "make keys and settings, and register with Tesla; safe to repeat",
  )
  .option("--url <address>", "where phones and Tesla reach this server")
  .option("--client-id <id>", "of your app at developer.tesla.com")
  .option("--no-streaming", "leave out the telemetry server and the broker")
  .option("--no-register", "write the files, and do not call Tesla")
  .action(async (options) => (await import("./setup")).setup(options));

program
  .command("doctor")
  .description("check each link from here to the cars, and name the fix")
  .action(async () => (await import("./doctor")).doctor());

program
  .command("invite")
  .description("print a one-time link and QR code for one person")
  .option("--without-apple", "the invite alone signs its holder in")
  .option("--user <email or id>", "sign in to this account on another phone")
  .option("--browser", "the QR code opens the browser, not the phone app")
  .option("--days <days>", "how long it lasts", wholeNumber(1, 365), 7)
  .action(async (options) => (await import("./invite")).invite(options));

program
  .command("backup")
  .description(
    "copy the database, keys and settings; the server may be running",
  )
  .argument("<folder>", "a new folder")
  .action(async (folder) => (await import("./backup")).backup(folder));

program
  .command("import-stations")
  .description("load charging sites from Open Charge Map's export")
  .argument("<folder>", "the export's data folder")
  .argument("[countries...]", "codes such as DE GB; default: all")
  .action(async (folder, countries) =>
    (await import("./importStations")).importStations(folder, countries),
  );

try {
  await program.parseAsync();
} catch (error) {
  // The system's own errors, such as a folder that may not be written to, name their path.
  const mendable =
    error instanceof StartupError ||
    (error instanceof Error && "syscall" in error);
  if (!mendable) throw error;
  console.error(error.message.replace(/\s*\n\s*/g, " "));
  process.exit(1);
}
