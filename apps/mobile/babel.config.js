module.exports = {
  presets: ["babel-preset-expo"],
  plugins: [
    // Imports the land outline as a string, which takes half the Hermes bytecode of its array literals.
    ["inline-import", { extensions: ["land-50m.json"] }],
  ],
};
