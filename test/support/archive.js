import { unzipSync } from "fflate";

/** Reads the export in the fetch `response`. `files` maps each path in the ZIP to its bytes. */
export async function readArchive(response) {
  const zipBytes = new Uint8Array(await response.arrayBuffer());
  const files = new Map(
    Object.entries(unzipSync(zipBytes)).map(([path, bytes]) => [
      path,
      Buffer.from(bytes),
    ]),
  );
  return {
    files,
    records: JSON.parse(files.get("data.json")),
    diaryHtml: files.get("diary.html").toString(),
    allText: [...files].flat().join("\n"),
  };
}

export async function downloadArchive(user, requestBody) {
  const { url } = await user.post("/export", requestBody);
  return readArchive(await fetch(url));
}
