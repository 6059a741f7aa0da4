const APP_URL = "http://localhost:8081";
const DEMO_PHONES = [
  { phone: "maya", login: "maya@example.com" },
  { phone: "theo", login: "theo@example.com" },
];

const frames = [...document.querySelectorAll("iframe")];
const demoCoupleButton = document.querySelector("#demo-couple");
const phones = JSON.parse(sessionStorage.getItem("phones")) ?? [...DEMO_PHONES];

function showPhone(phone, index) {
  phones[index] = phone;
  sessionStorage.setItem("phones", JSON.stringify(phones));
  frames[index].src = `${APP_URL}/?${new URLSearchParams(phone)}`;
  demoCoupleButton.hidden = phones.every(({ login }) => login);
}

async function showClock() {
  const { now } = await (await fetch("/dev/clock")).json();
  document.querySelector("#clock").textContent = new Date(
    now,
  ).toLocaleDateString("en-GB", { dateStyle: "full" });
}

function showMail({ to, subject }) {
  const item = document.createElement("li");
  const heading = document.createElement("strong");
  heading.textContent = subject;
  item.append(heading, `To ${to}`);
  document.querySelector("#mailbox").prepend(item);
}

document.querySelector("#tomorrow").addEventListener("click", async () => {
  await fetch("/dev/clock/tomorrow", { method: "POST" });
  // Each phone reads the clock when it starts.
  phones.forEach(showPhone);
  await showClock();
});

// Alternates between the frames, so that two clicks give two people who can pair.
let newUserCount = phones.filter(({ login }) => !login).length;
document.querySelector("#new-user").addEventListener("click", () => {
  showPhone({ phone: crypto.randomUUID() }, newUserCount % frames.length);
  newUserCount += 1;
});

demoCoupleButton.addEventListener("click", () =>
  DEMO_PHONES.forEach(showPhone),
);

new EventSource("/dev/mail").addEventListener("message", ({ data }) =>
  showMail(JSON.parse(data)),
);
phones.forEach(showPhone);
await showClock();
