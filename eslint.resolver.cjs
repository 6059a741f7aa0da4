const { createRequire, isBuiltin } = require("node:module");

// eslint-plugin-import's default resolver ignores "imports" and "exports" in package.json.
exports.interfaceVersion = 2;
exports.resolve = (specifier, importerPath) => {
  if (isBuiltin(specifier)) return { found: true, path: null };
  try {
    return {
      found: true,
      path: createRequire(importerPath).resolve(specifier),
    };
  } catch {
    return { found: false };
  }
};
