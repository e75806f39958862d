const { execFileSync } = require('node:child_process');

/** Compiles global.css once per platform and passes it to the test workers in the environment. */
module.exports = async function compileStyles() {
  for (const platform of ['ios', 'android']) {
    const css = execFileSync(
      process.execPath,
      [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'],
      {
        env: { ...process.env, NATIVEWIND_OS: platform },
        encoding: 'utf8',
        stdio: 'pipe',
      },
    );
    Object.assign(process.env, { [`COMPILED_CSS_${platform.toUpperCase()}`]: css.replace(/\s+/g, ' ') });
  }
};
