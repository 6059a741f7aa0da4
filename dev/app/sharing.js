function downloadFile(href, name) {
  Object.assign(document.createElement("a"), { href, download: name }).click();
}

/** Text goes to the clipboard, and a file becomes a download. */
export const sharing = {
  shareText: (text) => navigator.clipboard.writeText(text),
  async shareFile(uri, mimeType) {
    downloadFile(uri, `twomorrow.${mimeType.split("/")[1]}`);
  },
  async shareTextFile({ name, text, mimeType }) {
    const blob = new Blob([text], { type: mimeType });
    downloadFile(URL.createObjectURL(blob), name);
  },
};
