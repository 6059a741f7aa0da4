import * as yup from "yup";

function createRequiredSetting() {
  return yup.string().trim().required("${path} is not set.");
}

function createUrlSetting(protocols) {
  return createRequiredSetting().test({
    message: `\${path} must be a URL that starts with ${protocols.join("// or ")}//.`,
    skipAbsent: true,
    test: (value) => protocols.includes(URL.parse(value)?.protocol),
  });
}

function createIntegerSetting(max, message) {
  return yup
    .number()
    .typeError(message)
    .integer(message)
    .min(0, message)
    .max(max, message);
}

const PROXY_COUNT_ALIASES = { true: 1, false: 0 };

const settingsSchema = yup.object({
  DATABASE_URL: createRequiredSetting(),
  SMTP_URL: createUrlSetting(["smtp:", "smtps:"]),
  MAIL_FROM: createRequiredSetting(),
  SECRET_KEY: createRequiredSetting().matches(
    /^[0-9a-f]{64}$/i,
    "SECRET_KEY must be 64 hex digits; generate one with `openssl rand -hex 32`.",
  ),
  MEDIA_DIR: createRequiredSetting(),
  PUBLIC_URL: createUrlSetting(["https:", "http:"]).transform((url) =>
    url.replace(/\/+$/, ""),
  ),
  HOST: yup.string().trim().default("127.0.0.1"),
  PORT: createIntegerSetting(65_535, "PORT must be 0 to 65535.").default(3000),
  TRUST_PROXY: createIntegerSetting(
    10,
    "TRUST_PROXY must be the number of proxies in front of the server, 0 to 10.",
  )
    .transform(
      (count, text) => PROXY_COUNT_ALIASES[text.toLowerCase?.()] ?? count,
    )
    .default(0),
});

/** Reads the settings in `names` (default: all) from `env`, reporting every problem at once. */
export function readSettings(env, names = Object.keys(settingsSchema.fields)) {
  const values = Object.fromEntries(
    names.map((name) => [name, env[name] || undefined]),
  );
  try {
    return settingsSchema
      .pick(names)
      .validateSync(values, { abortEarly: false });
  } catch (error) {
    throw new Error(error.errors.join("\n"));
  }
}
