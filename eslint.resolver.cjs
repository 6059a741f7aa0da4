// eslint-plugin-import's default resolver ignores "imports" and "exports" in package.json.
const { createRequire, isBuiltin } = require("node:module");

function findModulePath(specifier, importerPath) {
  try {
    return createRequire(importerPath).resolve(specifier);
  } catch {
    return null;
  }
}

exports.interfaceVersion = 2;
exports.resolve = (specifier, importerPath) => {
  if (isBuiltin(specifier)) return { found: true, path: null };
  const path =
    findModulePath(specifier, importerPath) ??
    findModulePath(`${specifier}.jsx`, importerPath);
  return { found: path !== null, path };
};
