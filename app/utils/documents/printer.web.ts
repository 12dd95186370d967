import { Asset } from "expo-asset";

// A browser makes a PDF through its print dialog, here for a hidden frame.

let frame: HTMLIFrameElement | undefined;

export async function fontAddress(file: number): Promise<string> {
  const font = await (await fetch(Asset.fromModule(file).uri)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(font);
  });
}

export function discardPdf(): void {
  frame?.remove();
}

export async function sharePdf(html: string, name: string): Promise<void> {
  discardPdf();
  const sheet = document.createElement("iframe");
  frame = Object.assign(sheet, { title: name, srcdoc: html, inert: true });
  sheet.style.cssText = "position:fixed;top:0;width:0;height:0;border:0";
  await new Promise((resolve) => {
    sheet.onload = resolve;
    document.body.append(sheet);
  });
  const printed = sheet.contentWindow!;
  const fonts: Promise<FontFace>[] = [];
  printed.document.fonts.forEach((font) => fonts.push(font.load()));
  await Promise.all(fonts);
  printed.print();
}
