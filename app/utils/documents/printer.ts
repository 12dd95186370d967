import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

/** In points. */
const A4 = { width: 595, height: 842 };

function folder(): Directory {
  return new Directory(Paths.cache, "documents");
}

/** A `data:` address that holds a bundled font. */
export async function fontAddress(file: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(file).downloadAsync();
  return `data:font/ttf;base64,${await new File(localUri ?? uri).base64()}`;
}

export function discardPdf(): void {
  if (folder().exists) folder().delete();
}

/** The file stays until the next one, since Android's receiving app reads it after the share sheet has closed. */
export async function sharePdf(html: string, name: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, ...A4 });
  discardPdf();
  folder().create();
  const named = new File(folder(), `${name}.pdf`);
  await new File(uri).move(named);
  await shareAsync(named.uri, {
    mimeType: "application/pdf",
    UTI: "com.adobe.pdf",
  });
}
