const {fork} = require('node:child_process');

/** Starts the preview on a free port in a child process, unless PREVIEW_URL names a running one. */
function spawnPreview() {
  if (process.env.PREVIEW_URL) {
    return Promise.resolve({url: process.env.PREVIEW_URL, stopPreview() {}});
  }
  const server = fork(require.resolve('../preview/serve'), {
    env: {...process.env, NODE_ENV: 'development', PORT: '0'},
  });
  return new Promise((resolve, reject) => {
    server.once('message', url =>
      resolve({url, stopPreview: () => server.kill()}),
    );
    server.once('exit', status =>
      reject(new Error(`the preview server exited with status ${status}`)),
    );
  });
}

module.exports = {spawnPreview};
