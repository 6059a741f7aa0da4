import {
  createChoiceField,
  createStringField,
  createTextField,
  emailSchema,
  OAUTH_CLIENT_ID,
  OAUTH_REDIRECT_URI,
  signInCodeSchema,
} from "@twomorrow/rules";
import { Hono } from "hono";
import { exchangeSignInCode, sendSignInCode } from "#api/auth/signIn";
import { ApiError } from "#utils/errors";
import {
  readBody,
  readBodyBytes,
  readClientAddress,
  validateInput,
} from "#utils/request";

const codeRequestSchema = emailSchema.shape({
  codeChallenge: createStringField()
    .matches(/^[\w-]{43}$/, "codeChallenge must be an S256 PKCE challenge.")
    .required(),
});

const tokenRequestSchema = signInCodeSchema.shape({
  grant_type: createChoiceField(["authorization_code"]).required(),
  client_id: createChoiceField([OAUTH_CLIENT_ID]).required(),
  redirect_uri: createChoiceField([OAUTH_REDIRECT_URI]).required(),
  code_verifier: createStringField().min(43).max(128).required(),
  device_name: createTextField(100),
});

function buildOAuthError(error) {
  return {
    ...error.toJSON(),
    error: error.code === "invalid_input" ? "invalid_request" : error.code,
    error_description: error.message,
  };
}

export const authRoutes = new Hono()
  .post("/auth/code", async (c) => {
    const input = readBody(c, codeRequestSchema);
    const clientAddress = readClientAddress(c);
    await sendSignInCode(c.var.services, { ...input, clientAddress });
    return c.json({});
  })
  .post("/auth/token", async (c) => {
    try {
      const form = Object.fromEntries(
        new URLSearchParams(String(await readBodyBytes(c))),
      );
      const input = validateInput(tokenRequestSchema, form);
      const token = await exchangeSignInCode(c.var.services, {
        code: input.code,
        codeVerifier: input.code_verifier,
        deviceName: input.device_name,
      });
      return c.json({ access_token: token, token_type: "Bearer" });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return c.json(buildOAuthError(error), error.status);
    }
  });
