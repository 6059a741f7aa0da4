* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: #faf6ff;
  color: #111;
  font:
    17px/1.55 Nunito,
    ui-rounded,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  padding: 96px 24px 72px;
  background: linear-gradient(135deg, #c63da8, #7c3aed);
  color: white;
  font-weight: 700;
  text-align: center;
}
h1 {
  margin: 8px 0;
  font-size: clamp(36px, 9vw, 64px);
  font-weight: 900;
  line-height: 1.1;
}
nav {
  margin-top: 24px;
}
nav a {
  display: inline-block;
  margin: 4px;
  padding: 9px 18px;
  border-radius: 22px;
  background: white;
  color: #6d28d9;
  text-decoration: none;
}
main {
  max-width: 720px;
  margin: auto;
  padding: 16px 16px 64px;
}
h2 {
  margin-top: 40px;
  font-size: 44px;
  font-weight: 900;
}
h3 {
  margin-top: 32px;
  color: #5b616d;
  font-size: 17px;
}
h4 {
  font-size: 22px;
  font-weight: 900;
  line-height: 1.25;
}
article {
  margin-top: 12px;
  padding: 20px;
  border: 1px solid #ece6f5;
  border-radius: 22px;
  background: white;
}
article > * + * {
  margin-top: 10px;
}
.label {
  color: #6d28d9;
  font-size: 12px;
  font-weight: 900;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.text {
  white-space: pre-wrap;
}
.detail,
figcaption,
cite {
  color: #5b616d;
  font-size: 14px;
  font-style: normal;
}
blockquote {
  padding: 12px 16px;
  border-radius: 16px;
  background: #f3ecfe;
}
.gallery {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 10px;
}
img,
video,
audio {
  display: block;
  width: 100%;
  border-radius: 14px;
}
img,
video {
  aspect-ratio: auto 4 / 3;
}

@media print {
  @page {
    margin: 18mm;
  }
  body {
    background: none;
    font-size: 11pt;
    print-color-adjust: exact;
  }
  header {
    padding: 90mm 12mm;
    border-radius: 22px;
  }
  nav,
  audio,
  video {
    display: none;
  }
  .video::before {
    content: "A video, in the digital copy";
  }
  .voice::before {
    content: "A voice note, in the digital copy";
  }
  .year {
    break-before: page;
  }
  article {
    padding: 4px 0;
    border: 0;
  }
  h2,
  h3,
  h4,
  .label {
    break-after: avoid;
  }
  figure,
  blockquote {
    break-inside: avoid;
  }
}
